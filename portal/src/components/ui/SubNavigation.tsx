import { Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { NavLink } from 'react-router';
import classes from './SubNavigation.module.css';

interface SubNavigationProps {
  label: string;
  links: { to: string; label: string }[];
  children: ReactNode;
}

/** Lays out a page's sections as links beside the current one. */
export function SubNavigation({ label, links, children }: SubNavigationProps): ReactElement {
  return (
    <div className={classes.layout}>
      <nav className={classes.links} aria-label={label}>
        {links.map((link) => (
          <NavLink key={link.to} to={link.to}>
            {link.label}
          </NavLink>
        ))}
      </nav>
      <Stack>{children}</Stack>
    </div>
  );
}
