import {openAlertSettings} from '../../native/alerts';
import {useAlertAccessQuery} from '../../store/focusApi';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Typography from '../Typography';

/** Leads to Android's setting for as long as exact alarms are denied. */
const LateAlertsRow = () =>
  useAlertAccessQuery().data === 'inexact' && (
    <Tappable
      accessibilityHint="Opens the phone's settings"
      className="flex-row items-center gap-3 rounded-xl border border-line py-2 pl-4 pr-2"
      onPress={() => openAlertSettings?.('inexact')}>
      <Icon name="alarm" size={20} />
      <Typography variant="caption" tone="softInk" className="flex-1">
        Alerts may come late. Allow “Alarms & reminders” to get them on time.
      </Typography>
      <Icon name="chevron-right" />
    </Tappable>
  );

export default LateAlertsRow;
