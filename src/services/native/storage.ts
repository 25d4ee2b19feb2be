import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The name selects the database file: changing it discards every installed app's data. */
const DATABASE_NAME = 'halqa';

export const storage = createAsyncStorage(DATABASE_NAME);
