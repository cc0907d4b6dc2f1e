// Stands in for style sheets, which jest does not apply.
