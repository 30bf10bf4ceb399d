import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '../../components/Banner';
import ClockDriftBanner from '../../components/ClockDriftBanner';
import ListDetail from '../../components/ListDetail';
import { spacing } from '../../constants/theme.js';
import AlarmDetail from './AlarmDetail';
import AlarmList from './AlarmList';

const SUMMARY_NOTICE =
    'This controller lists only its active alarms, without times, so they cannot be acknowledged here.';

/** The list of at least one alarm, beside the selected one on a tablet. `actions` are AlarmRow's. */
export default function AlarmBrowser({ alarms, ...actions }) {
    // A ref, unlike an id, keeps the selection when the alarm returns to normal.
    const [selectedRef, setSelectedRef] = useState(null);
    const selectedAlarm = alarms.find((alarm) => alarm.sourceRef === selectedRef) ?? alarms[0];

    return (
        <ListDetail
            list={
                <AlarmList
                    alarms={alarms}
                    notice={
                        selectedAlarm.canAcknowledge ? (
                            <ClockDriftBanner />
                        ) : (
                            <Banner message={SUMMARY_NOTICE} style={styles.banner} />
                        )
                    }
                    selectedRef={selectedAlarm.sourceRef}
                    onSelect={setSelectedRef}
                    {...actions}
                />
            }
            detail={<AlarmDetail alarm={selectedAlarm} {...actions} />}
        />
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.md },
});
