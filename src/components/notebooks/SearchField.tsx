import {View} from 'react-native';
import Icon from '../Icon';
import IconButton from '../IconButton';
import TextField from '../TextField';

interface SearchFieldProps {
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

const SearchField = ({value, autoFocus, onChange}: SearchFieldProps) => (
  <View className="mx-4 mb-1 mt-4 flex-row items-center rounded-xl border border-line bg-surface pl-3">
    <Icon name="magnify" size={22} />
    <TextField
      isBare
      label="Search pages"
      placeholder="Search pages"
      value={value}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      className="min-w-0 flex-1 px-2 font-regular text-[16px]"
      onChangeText={onChange}
    />
    {!!value && (
      <IconButton
        icon="close"
        label="Clear search"
        onPress={() => onChange('')}
      />
    )}
  </View>
);

export default SearchField;
