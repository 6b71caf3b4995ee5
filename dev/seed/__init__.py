"""The demo brand that `npm run dev` creates, through the real services."""
