"""Tests of a whole installation under load and failure: `npm run test:faults`."""
