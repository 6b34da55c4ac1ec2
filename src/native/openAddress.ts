import {Linking} from 'react-native';
import {isAddress} from '../../common/addresses';
import {reportError} from '../utils/reportError';

/** Hands a web or mail address to the system. False if it is none, or no app takes it. */
export const openAddress = async (address: string): Promise<boolean> => {
  if (!isAddress(address)) {
    return false;
  }
  try {
    // Android matches a scheme in lower case only.
    await Linking.openURL(
      address.replace(/^\w+/, scheme => scheme.toLowerCase()),
    );
    return true;
  } catch {
    // The system's own error quotes the address, which is the user's text.
    reportError('Opening a link', new Error('No app took the address.'));
    return false;
  }
};
