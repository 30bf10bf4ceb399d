import { useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ConnectionBanner from '../../components/ConnectionBanner';
import Placeholder from '../../components/Placeholder';
import Screen from '../../components/Screen';
import { useSessionStore } from '../../hooks/useStores.js';
import { getPageSlug } from './getPageSlug.js';
import PageCanvas from './PageCanvas';
import PageChips from './PageChips';
import PageList from './PageList';
import { usePageLayout } from './usePageLayout.js';
import ViewHostHeader from './ViewHostHeader';

const EMPTY_PAGE = { id: '', width: 1, elements: [] };

/**
 * Shows one page of the session's view. A chip replaces the page; a link pushes another instance
 * of this screen, with `linkedPageSlug` and the user's choice of `display` ('list' or 'drawing').
 */
export default function ViewHostScreen({ linkedPageSlug, display }) {
    const router = useRouter();
    const view = useSessionStore((session) => session.view);
    const [pageSlug, setPageSlug] = useState(linkedPageSlug);
    const [chosenDisplay, setChosenDisplay] = useState(display);
    const page =
        view?.pages.find(({ id }) => getPageSlug(id) === pageSlug) ?? view?.pages[0] ?? EMPTY_PAGE;
    const { layout, viewportHeight, prefersList, onLayout } = usePageLayout(page);
    const isList = chosenDisplay ? chosenDisplay === 'list' : prefersList;

    const openPage = useCallback(
        (pageId) =>
            router.push({
                pathname: '/site/equipment/[pageId]',
                params: { pageId: getPageSlug(pageId), display: chosenDisplay ?? '' },
            }),
        [router, chosenDisplay],
    );

    const displayItem = {
        icon: isList ? 'hvac' : 'format-list-bulleted',
        title: isList ? 'Show as drawing' : 'Show as list',
        onPress: () => setChosenDisplay(isList ? 'drawing' : 'list'),
    };

    function renderPage() {
        if (!view) {
            return (
                <Placeholder
                    icon="hvac"
                    title="No screens loaded"
                    message="They appear when the controller is connected."
                />
            );
        }
        if (page.elements.length === 0) {
            return (
                <Placeholder
                    icon="file-outline"
                    title="This page is empty"
                    message="Choose another page, or find a point from the menu."
                />
            );
        }
        return isList ? (
            <PageList key={page.id} page={page} onOpenPage={openPage} />
        ) : (
            <PageCanvas
                key={page.id}
                layout={layout}
                viewportHeight={viewportHeight}
                onOpenPage={openPage}
            />
        );
    }

    return (
        <Screen
            isWide
            header={
                <ViewHostHeader
                    isLinkedPage={linkedPageSlug !== undefined}
                    displayItem={displayItem}
                />
            }
        >
            <ConnectionBanner />
            {view && (
                <PageChips
                    pages={view.pages}
                    pageId={page.id}
                    onSelect={(pageId) => setPageSlug(getPageSlug(pageId))}
                />
            )}
            <View style={styles.page} onLayout={onLayout}>
                {renderPage()}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
});
