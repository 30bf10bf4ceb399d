/** Returns a `#RRGGBB` colour with an opacity between 0 and 1. */
export function withAlpha(hexColor, opacity) {
    const alphaHex = Math.round(opacity * 255)
        .toString(16)
        .padStart(2, '0');
    return `${hexColor}${alphaHex}`;
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';

export const colors = {
    background: '#09091A',
    surface: '#13132A',
    raisedSurface: '#1A1A32',
    border: withAlpha(WHITE, 0.08),
    strongBorder: withAlpha(WHITE, 0.16),
    fill: withAlpha(WHITE, 0.06),
    strongFill: withAlpha(WHITE, 0.08),
    scrim: withAlpha(BLACK, 0.55),
    transparent: 'transparent',
    glow: '#7B2FBE',
    // 3.6:1 on the background: for fills only. Text uses accentText.
    accent: '#8947CA',
    accentText: '#C9A8F0',
    accentSurface: '#291845',
    text: '#EDEDF5',
    secondaryText: '#B4B9D2',
    mutedText: '#9199BA',
    textOnAccent: WHITE,
    textOnStatus: '#09091A',
    cooling: '#44C8CA',
    heating: '#FF7043',
    normal: '#26D07C',
    warning: '#FFA726',
    alarm: '#F87171',
    information: '#42A5F5',
};

/** Text and icon colour for each value of a component's `tone` prop. */
export const tones = {
    primary: colors.text,
    neutral: colors.secondaryText,
    muted: colors.mutedText,
    accent: colors.accentText,
    cooling: colors.cooling,
    heating: colors.heating,
    normal: colors.normal,
    warning: colors.warning,
    alarm: colors.alarm,
    information: colors.information,
};

/** Returns the tinted fill and border of a banner, pill or card. */
export function getTintStyle(tone) {
    return {
        backgroundColor: withAlpha(tones[tone], 0.08),
        borderColor: withAlpha(tones[tone], 0.27),
    };
}

/** Opaque fills and outlines of the equipment schematics. */
export const schematicColors = {
    outsideAir: '#1C2345',
    returnAir: '#272245',
    supplyAir: '#1B4A5A',
    heating: '#47262B',
    cooling: '#173F4C',
    ductEdge: '#454A73',
    symbolOutline: '#6B7199',
    rotor: '#D3ECF4',
};

export const gradients = {
    action: ['#602FBE', '#8947CA'],
    brand: ['#7B2FBE', '#3981B9', '#44C8CA'],
};

export const shadows = {
    accent: `0 6px 22px ${withAlpha(colors.glow, 0.45)}`,
    floating: `0 8px 24px ${withAlpha(BLACK, 0.45)}`,
};

export const spacing = {
    xxs: 2,
    xs: 4,
    tight: 6,
    sm: 8,
    md: 12,
    tile: 14,
    lg: 16,
    gutter: 20,
    xl: 24,
};

export const radii = { row: 12, smallCard: 16, card: 20, input: 22, sheet: 30, pill: 999 };

export const sizes = {
    touchTarget: 44,
    largeTouchTarget: 56,
    dot: 8,
    tinyIcon: 13,
    smallIcon: 16,
    compactIcon: 18,
    icon: 22,
    largeIcon: 24,
    rowDisc: 40,
    tabBarHeight: 62,
    tabBarDisc: 74,
    sidebarWidth: 80,
    sheetHandleHeight: 24,
    glowHeight: 230,
    tabletShortSide: 600,
    readableWidth: 640,
    dialogWidth: 420,
};

/** The largest system font scale for text whose room is fixed, such as a title or an axis label. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.3;

/** A row with content at both ends, which wraps when large text leaves no room. */
export const SPLIT_ROW_STYLE = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
};

export const opacities = { pressed: 0.65, disabled: 0.45, glow: 0.37 };

export const motion = { durationMs: 250 };

export const fonts = {
    regular: 'FunnelDisplay_400Regular',
    medium: 'FunnelDisplay_500Medium',
    semibold: 'FunnelDisplay_600SemiBold',
    bold: 'FunnelDisplay_700Bold',
};

/** Text styles for each value of AppText's `variant` prop. */
export const typography = {
    micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
    label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
    input: { fontFamily: fonts.regular, fontSize: 17 },
    headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
    section: {
        fontFamily: fonts.semibold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.4,
        textTransform: 'uppercase',
    },
    title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    largeTitle: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
    reading: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
    largeReading: { fontFamily: fonts.semibold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
    heroReading: { fontFamily: fonts.semibold, fontSize: 64, lineHeight: 76, letterSpacing: -2 },
};
