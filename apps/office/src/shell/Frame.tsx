import { mayCall, STAFF_ROLE_TITLES } from '@lukoshko/core';
import { AppShell, Badge, Burger, Button, Group, NavLink, ScrollArea, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Fragment, Suspense, type ReactNode } from 'react';
import { Navigate, NavLink as RouterLink, Route, Routes } from 'react-router';
import { Art } from '../kit/Art';
import { Placeholder } from '../kit/Loaded';
import { OfflineBanner } from './OfflineBanner';
import { PageGuard } from './PageGuard';
import { SECTION_GROUPS, sections } from './sections';
import { signOut, useEmployee } from './session';

export function Frame(): ReactNode {
  const { name, role } = useEmployee();
  const [menuOpen, menu] = useDisclosure();
  const allowed = SECTION_GROUPS.flatMap((group) =>
    sections.filter((section) => section.group === group && mayCall(section.access, role)),
  );
  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{ width: 224, breakpoint: 'lg', collapsed: { mobile: !menuOpen } }}
      padding="md"
    >
      <AppShell.Header>
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger opened={menuOpen} onClick={menu.toggle} hiddenFrom="lg" size="sm" aria-label="Разделы" />
          <Art name="logo" size={32} />
          <Text fw={700} size="xl" mr="auto">
            Лукошко
          </Text>
          <Text size="sm" fw={500} truncate>
            {name}
          </Text>
          <Badge color="family">{STAFF_ROLE_TITLES[role]}</Badge>
          <Button variant="subtle" color="neutral" onClick={signOut}>
            Выйти
          </Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar>
        <ScrollArea p="xs">
          {allowed.map(({ path, title, icon, group }, index) => (
            <Fragment key={path}>
              {group !== allowed[index - 1]?.group && (
                <Text size="xs" c="dimmed" fw={500} px="sm" pt="xs" pb={4}>
                  {group}
                </Text>
              )}
              <NavLink
                component={RouterLink}
                to={`/${path}`}
                label={title}
                leftSection={<Art name={icon} size={22} />}
                onClick={menu.close}
                py={5}
                fw={500}
                bdrs="md"
                color="primary"
              />
            </Fragment>
          ))}
        </ScrollArea>
      </AppShell.Navbar>
      <AppShell.Main>
        <OfflineBanner />
        <Suspense fallback={<Placeholder />}>
          <Routes>
            {allowed.map(({ path, page: Content }) => (
              <Route
                key={path}
                path={`${path}/*`}
                element={
                  <PageGuard key={path}>
                    <Content />
                  </PageGuard>
                }
              />
            ))}
            <Route path="*" element={allowed[0] && <Navigate to={`/${allowed[0].path}`} replace />} />
          </Routes>
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}
