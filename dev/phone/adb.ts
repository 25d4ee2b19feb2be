/** Returns the serials of the devices that the output of `adb devices` lists as ready. */
export function parseDeviceSerials(adbOutput: string): string[] {
  return adbOutput.match(/^\S+(?=\tdevice\b)/gm) ?? [];
}
