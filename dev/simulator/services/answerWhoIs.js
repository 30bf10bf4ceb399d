import { PduType, UnconfirmedService } from '../../../constants/bacnetProtocol.js';
import { TagReader } from '../../../services/bacnet/codec/TagReader.js';
import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { getAdvertisedSegmentation } from '../objects/addDeviceObject.js';

function isInRequestedRange(instance, payload) {
    const reader = new TagReader(payload);
    return (
        reader.isAtEnd() ||
        (instance >= reader.readUnsigned(0) && instance <= reader.readUnsigned(1))
    );
}

export function answerWhoIs(device, request, peer) {
    if (!isInRequestedRange(device.instance, request.payload)) {
        return;
    }
    const { options } = device;
    const iAm = {
        pduType: PduType.UNCONFIRMED_REQUEST,
        serviceChoice: UnconfirmedService.I_AM,
        payload: new TagWriter()
            .writeObjectRef(device.ref)
            .writeUnsigned(options.maxApduLength)
            .writeEnumerated(getAdvertisedSegmentation(options))
            .writeUnsigned(device.vendorId)
            .toBytes(),
    };
    const sendApdu = options.broadcastsIAm ? peer.broadcastApdu : peer.sendApdu;
    for (let count = 0; count < options.iAmCount; count++) {
        sendApdu(iAm);
    }
}
