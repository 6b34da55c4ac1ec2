// A browser brings the focused field into view by itself.
export {ScrollView as default} from 'react-native';
