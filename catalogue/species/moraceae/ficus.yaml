shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, margin: entire, veins: looping, underside: green, details: glossy}
species:
  - id: 597
    latin: Ficus aurea
    name: Florida strangler fig
    other_names: [Strangler fig, Golden fig]
    states: FL
    frequency: common
    caution:
      irritant: The milky sap can irritate sensitive skin and the eyes.
    plant: {habit: tree, form: spreading, height_ft: [35, 65], spread: 1.15, density: dense, details: [buttressed, massive]}
    leaf: {persistence: [evergreen, deciduous], length_in: [2, 5], outline: [elliptic, oblong, obovate], ratio: 1.9, tip: [acute, round], base: wedge, stalk: 0.22, color: dark}
    flower: {color: green}
    fruit: {type: berry, color: [yellow, red, purple], size_in: 0.4, cluster: axil}
    bark: {type: smooth, color: light-gray, twig: tan, details: fluted}
    account:
      look_for: A lattice of smooth gray roots wrapped around the trunk of a palm, oak or cypress.
      description: This fig usually starts from a seed dropped by a bird high in another tree. Its roots creep to the ground, thicken and fuse, and in time it may stand alone around the hollow where its host decayed.
      size: From 35 to 65 ft tall, with a wide crown and some dangling roots.
      leaves: Alternate, leathery and 2 to 5 in long, tapering to the base, with a yellow midrib. Some are shed briefly in late winter.
      flowers: Hidden inside the young green figs, where a single kind of tiny wasp pollinates them.
      fruit: Stalkless figs under ½ in wide, often paired, ripening yellow and then reddish in any season.
      bark: Pale gray and smooth, like poured wax.
      twigs: Stout, ringed at each leaf and tipped with a long, pointed sheath.
      habitat: Hammocks, swamps and mangrove edges in central and southern Florida.
    similar:
      Ficus citrifolia: Its figs are on distinct stalks, and its leaves have rounded or heart-shaped bases.
      Sideroxylon foetidissimum: Leaves are wavy-edged, and the single trunk has no aerial roots.
  - id: 598
    latin: Ficus citrifolia
    name: Shortleaf fig
    other_names: [Wild banyan]
    synonyms: [Ficus laevigata, Ficus brevifolia]
    states: FL
    frequency: occasional
    caution:
      irritant: Its white latex may cause a mild rash.
    plant: {habit: [tree, shrub], form: round, height_ft: [25, 50], spread: 1, details: buttressed}
    leaf: {persistence: [evergreen, deciduous], length_in: [2, 6], outline: [ovate, elliptic], ratio: 1.6, tip: [taper, acute], base: round, stalk: 0.45, color: green}
    flower: {color: green}
    fruit: {type: berry, color: [red, yellow, green], size_in: 0.5, cluster: axil, details: stalked}
    bark: {type: smooth, color: light-gray, twig: gray-brown}
    account:
      look_for: Small figs on slender stalks, among long-stalked leaves that are broad and rounded at the base.
      description: The less common of Florida's two native figs. It more often grows from the ground than on another tree, sending pale roots snaking over bare limestone and sometimes dropping a few from its limbs.
      size: Around 25 to 50 ft tall, with an open, rounded crown.
      leaves: Alternate, smooth and thinly leathery, 2 to 6 in long, narrowing suddenly to a short point.
      flowers: Minute and never seen from outside, lining the hollow of each unripe fig.
      fruit: Round, about ½ in wide and often spotted, passing from yellow to dark red, with several crops a year.
      bark: Whitish to yellowish gray and unbroken.
      twigs: Circled by thin scars, with a sharp green cap over the end bud.
      habitat: Rockland hammocks and pineland sinkholes in the Keys and the far southern mainland.
    similar:
      Ficus aurea: Has stalkless figs and leaves that taper at the base.
      Hippomane mancinella: Dangerous to touch; its leaves are faintly toothed, and its green fruit is over an inch wide.
