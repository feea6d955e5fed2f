export function installSampleCamera() {} // SLOT
