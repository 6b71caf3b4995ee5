import { findZone } from "./outlines";

it.each([
  ["Jaipur", 26.91, 75.79, "North"],
  ["Bengaluru", 12.97, 77.59, "South"],
  ["Ranchi", 23.34, 85.31, "East"],
  ["Pune", 18.52, 73.86, "West"],
  ["Bhopal", 23.26, 77.41, "Central"],
  ["Gangtok", 27.33, 88.61, "NorthEast"],
  ["Middle Andaman", 12.6, 92.85, "South"],
])("finds the zone of %s", (_name, lat, lng, expectedZone) => {
  expect(findZone({ lat, lng })).toBe(expectedZone);
});

it.each([
  ["Gilgit", 35.92, 74.31, "North"],
  ["Muzaffarabad", 34.37, 73.55, "North"],
  ["Aksai Chin", 35.2, 79.3, "North"],
  ["Tawang", 27.59, 91.86, "NorthEast"],
])("draws %s inside India, as Indian law requires", (_name, lat, lng, expectedZone) => {
  expect(findZone({ lat, lng })).toBe(expectedZone);
});

it.each([
  ["Kathmandu", 27.72, 85.32],
  ["Dhaka", 23.81, 90.41],
  ["the Arabian Sea", 15, 68],
])("finds no zone in %s", (_name, lat, lng) => {
  expect(findZone({ lat, lng })).toBeUndefined();
});
