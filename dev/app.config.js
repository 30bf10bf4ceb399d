import appJson from '../app.json' with { type: 'json' };

const { name, slug, scheme, version, userInterfaceStyle, backgroundColor, web } = appJson.expo;

export default {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    backgroundColor,
    web,
    plugins: [],
};
