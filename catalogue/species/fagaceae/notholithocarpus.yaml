species:
  - id: 410
    latin: Notholithocarpus densiflorus
    name: Tanoak
    other_names: [Tanbark oak]
    synonyms: [Lithocarpus densiflorus]
    states: CA OR
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [5, 130], spread: 0.5, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [2, 5], outline: [oblong, elliptic, ovate], ratio: 2.3, margin: [toothed, entire], tip: [acute, round], base: round, veins: straight, stalk: 0.16, color: dark, underside: [hairy, pale, rusty], details: rolled}
    flower: {color: [cream, white], type: catkin, size_in: 3, posture: erect}
    fruit: {type: acorn, color: [brown, green], size_in: 1.1, ratio: 1.35, cup: 0.25, details: [fringed, spiny]}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: tan}
    account:
      look_for: Acorns in bristly cups, and stiff evergreen leaves ribbed with parallel veins that each end in a tooth.
      description: Not a true oak, it pairs an oak's fruit with a chestnut's flowers. It is the main broadleaf tree beneath redwoods and Douglas-fir, and its bark once supplied California's tanneries. Sudden oak death has killed millions since the 1990s. A dwarf form with small, nearly toothless leaves grows on rocky mountain ground.
      size: Usually 50 to 90 ft tall, reaching 130 ft; the shrub form is about 5 to 10 ft.
      leaves: Alternate, leathery, oblong and 2 to 5 in long. The underside has a tawny wool that rubs off, leaving it bluish white.
      flowers: Upright, cream-colored, strong-smelling spikes 2 to 4 in long cover the crown from June to August.
      fruit: A thick-shelled, downy acorn about 1 in long, in a shallow cup of slender, spreading scales. It takes two years to ripen.
      bark: Gray and smooth at first, growing thick, with narrow fissures between broad plates.
      twigs: Stout and densely felted with tan hair.
      habitat: Moist slopes of the Coast Ranges and Klamath Mountains, and locally the Sierra Nevada, mostly below 5,000 ft.
    similar:
      Chrysolepis chrysophylla: Leaves are untoothed and golden beneath, and the nuts are hidden in spiny burs.
      Quercus sadleriana: A shrub with thinner, nearly hairless leaves and a knobby acorn cup.
      Quercus chrysolepis: Leaves are smaller, without strong parallel ribs.
