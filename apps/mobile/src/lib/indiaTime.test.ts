import { execFileSync } from "node:child_process";

// Each instant is within hours of a DST change in New York, London or Lord Howe.
const INSTANTS = ["2027-03-14T02:00:00Z", "2027-03-27T20:00:00Z", "2027-04-03T11:00:00Z"];

const SCRIPT = `
  const time = require("./indiaTime");
  console.log(JSON.stringify({
    deviceOffsetMinutes: new Date("2027-01-01").getTimezoneOffset(),
    indiaTimes: ${JSON.stringify(INSTANTS)}.map((instant) => time.toIndiaTime(instant).format("YYYY-MM-DD HH:mm")),
    today: time.getIndiaToday("2027-03-31T18:40:00Z"),
    instant: time.toInstant("2027-03-14", "02:30"),
    nextDate: time.addDays("2027-03-14", 1),
    dayCount: time.countDaysBetween("2027-03-01", "2027-04-30"),
  }));
`;

// Jest gives tests a copy of process.env, so TZ takes effect only in a new process.
function runInTimeZone(timeZone: string): unknown {
  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", SCRIPT], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: "utf8",
  });
  return JSON.parse(output);
}

test.each([
  ["Asia/Kolkata", -330],
  ["America/New_York", 300],
  ["Europe/London", 0],
  ["Australia/Lord_Howe", -660],
  ["Pacific/Kiritimati", -840],
])("India time is the same on a device in %s", (timeZone, deviceOffsetMinutes) => {
  expect(runInTimeZone(timeZone)).toEqual({
    deviceOffsetMinutes,
    indiaTimes: ["2027-03-14 07:30", "2027-03-28 01:30", "2027-04-03 16:30"],
    today: "2027-04-01",
    instant: "2027-03-13T21:00:00.000Z",
    nextDate: "2027-03-15",
    dayCount: 60,
  });
});
