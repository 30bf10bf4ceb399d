import AnalogInput from '../../../components/AnalogInput';
import AppText from '../../../components/AppText';
import FieldError from '../../../components/FieldError';
import OptionSelector from '../../../components/OptionSelector';

/** Picks a state or an analog value. `input` comes from useValueInput. */
export default function ValueInput({ input, display }) {
    const { options, value, error, text, entry } = input;
    const hasOptions = options.length > 0;
    const isErrorShownByInput = !hasOptions && Boolean(entry.parseText(text).error);
    return (
        <>
            {hasOptions ? (
                <OptionSelector
                    label="Value"
                    options={options}
                    value={value}
                    onChange={input.selectValue}
                />
            ) : (
                <AnalogInput
                    label="Value"
                    text={text}
                    entry={entry}
                    unitSymbol={display.format.unitSymbol}
                    onChangeText={input.setText}
                />
            )}
            {Boolean(error) && !isErrorShownByInput && <FieldError message={error} />}
            {display.format.isConverted && !error && (
                <AppText variant="caption" tone="neutral" isCentered>
                    The controller gets {display.formatControllerValue(value)}.
                </AppText>
            )}
        </>
    );
}
