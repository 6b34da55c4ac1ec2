import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import Button from '../../components/Button';
import AlertHint from '../../components/focus/AlertHint';
import LateAlertsRow from '../../components/focus/LateAlertsRow';
import TimerPanel from '../../components/focus/TimerPanel';
import TimerSettingsModal from '../../components/focus/TimerSettingsModal';
import TodaySessions from '../../components/focus/TodaySessions';
import IconButton from '../../components/IconButton';
import ReadState from '../../components/ReadState';
import TabHeader from '../../components/TabHeader';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import {useTimerSettingsQuery, useTimerQuery} from '../../store/focusApi';
import {prepareAlerts} from '../../store/watchTimer';

const FocusScreen = () => {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const isReadOnly = useIsReadOnly();
  const timerQuery = useTimerQuery();
  const settingsQuery = useTimerSettingsQuery();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [isHinting, setIsHinting] = useState(false);

  const handleStarted = async () => {
    if (await dispatch(prepareAlerts())) {
      setIsHinting(true);
    }
  };

  return (
    <>
      <TabHeader title="Focus" />
      <ScrollView contentContainerClassName="gap-2 p-4">
        <View>
          <ReadState query={settingsQuery}>
            {settings => (
              <ReadState query={timerQuery}>
                {timer => (
                  <TimerPanel
                    timer={timer}
                    settings={settings}
                    onStarted={handleStarted}
                  />
                )}
              </ReadState>
            )}
          </ReadState>
          <IconButton
            icon="tune-variant"
            label="Timer settings"
            disabled={isReadOnly}
            className="absolute right-2 top-2"
            onPress={() => setIsAdjusting(true)}
          />
        </View>
        {isHinting && <AlertHint onClose={() => setIsHinting(false)} />}
        <LateAlertsRow />
        <TodaySessions />
      </ScrollView>
      <Button
        label="History"
        className="rounded-none border-t border-line"
        kind="plain"
        onPress={() => navigation.navigate('History')}
      />
      {isAdjusting && (
        <TimerSettingsModal onClose={() => setIsAdjusting(false)} />
      )}
    </>
  );
};

export default FocusScreen;
