import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import {
    defineTextArray,
    defineValue,
    DevicePropertyId as Id,
    markOptional,
} from './properties.js';

const EQUIPMENT_NODE_TYPE = 6;

/** Adds a Structured View of local objects. `annotations` has one text for each member. */
export function addStructuredView(device, { ref, name, memberRefs, annotations }) {
    device.addObject(ref, {
        name,
        properties: {
            [Id.NODE_TYPE]: defineValue(ApplicationTag.ENUMERATED, EQUIPMENT_NODE_TYPE),
            [Id.SUBORDINATE_LIST]: {
                getElements: () => memberRefs,
                encodeElement: (writer, memberRef) => writer.writeObjectRef(memberRef, 1),
            },
            [Id.SUBORDINATE_ANNOTATIONS]:
                annotations && markOptional(defineTextArray(device.options, annotations)),
        },
    });
}
