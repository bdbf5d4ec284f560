export const PROJECT_ID = 'demo-tallybay';
export const LOOPBACK_HOST = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export const DEV_EMULATOR_PORTS: EmulatorPorts = { auth: 9099, firestore: 8080, functions: 5001 };
export const DEV_APP_PORT = 8081;
