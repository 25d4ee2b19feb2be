export * from './accounts/createProfile';
