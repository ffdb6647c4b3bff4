// The watch app. Its entry point imports this file, which reaches none of the phone's features.
export { WristApp } from './WristApp';
export { startWristController } from './wristController';
