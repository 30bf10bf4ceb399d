import { createFormValues, parseFormValues } from './controllerForm.js';

function parseForm(values) {
    return parseFormValues({
        ...createFormValues(),
        name: 'AHU Panel',
        host: '10.0.0.20',
        ...values,
    });
}

test.each([
    [{ host: ' 10.0.0.20 ' }, { host: '10.0.0.20', port: 47808 }],
    [{ host: '10.0.0.20:47809' }, { host: '10.0.0.20', port: 47809 }],
    [{ host: '10,0,0,20' }, { host: '10.0.0.20' }],
    [{ host: '010.000.000.020' }, { host: '10.0.0.20' }],
    [{ host: 'Boiler-B1.local' }, { host: 'boiler-b1.local' }],
    [{ name: '  AHU   Panel\r\n' }, { name: 'AHU Panel' }],
    [{ port: '' }, { port: 47808 }],
    [{ deviceInstance: '0' }, { deviceInstance: 0 }],
    [{ deviceInstance: '4,194,302' }, { deviceInstance: 4194302 }],
    [{ bbmd: ' 10.0.1.1 ' }, { bbmd: { host: '10.0.1.1', port: 47808 } }],
])('%j is saved as %j', (values, expectedFields) => {
    expect(parseForm(values).fields).toMatchObject(expectedFields);
});

test.each([
    ['12', [12]],
    ['0x0C', [12]],
    ['0a:00:00:14:BA:C0', [10, 0, 0, 20, 186, 192]],
    ['0A000014BAC0', [10, 0, 0, 20, 186, 192]],
])('the MAC address %j is saved as %j', (macAddress, expectedBytes) => {
    const { fields } = parseForm({ networkNumber: '2001', macAddress });
    expect(fields.routedAddress).toEqual({ networkNumber: 2001, macAddress: expectedBytes });
});

test.each([
    [{ name: '   ' }, 'name'],
    [{ name: 'x'.repeat(41) }, 'name'],
    [{ host: '' }, 'host'],
    [{ host: '10.0.0.256' }, 'host'],
    [{ host: '10.0.20' }, 'host'],
    [{ host: 'http://10.0.0.20' }, 'host'],
    [{ host: '10.0.0.20:70000' }, 'host'],
    [{ host: '10.0.0.20:47809', port: '47810' }, 'port'],
    [{ port: '70000' }, 'port'],
    [{ port: '0' }, 'port'],
    [{ port: '47808.5' }, 'port'],
    [{ deviceInstance: '4194303' }, 'deviceInstance'],
    [{ networkNumber: '2001' }, 'macAddress'],
    [{ networkNumber: '2001', macAddress: '256' }, 'macAddress'],
    [{ networkNumber: '2001', macAddress: '1234' }, 'macAddress'],
    [{ macAddress: '12' }, 'networkNumber'],
    [{ bbmd: '10.0.1' }, 'bbmd'],
])('%j is reported at the field %s', (values, field) => {
    expect(parseForm(values)).toEqual({ errors: { [field]: expect.any(String) } });
});

test('the form of a saved controller parses to the same fields', () => {
    const controller = {
        name: 'VAV-12',
        host: '10.0.0.50',
        port: 47809,
        deviceInstance: 0,
        routedAddress: { networkNumber: 7, macAddress: [0x12, 0x34] },
        bbmd: { host: 'bbmd.local', port: 47810 },
        isViewOnly: true,
        remembersUsername: true,
    };
    expect(parseFormValues(createFormValues(controller))).toEqual({ fields: controller });
});
