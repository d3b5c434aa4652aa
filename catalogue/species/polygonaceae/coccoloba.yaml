shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, margin: entire, underside: green}
  flower: {color: [white, cream], type: star, size_in: 0.18, cluster: spike, petals: 5}
species:
  - id: 708
    latin: Coccoloba diversifolia
    name: Pigeon plum
    other_names: [Tietongue, Doveplum]
    synonyms: [Coccoloba floridana, Coccoloba laurifolia]
    states: FL
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [20, 60], spread: 0.55, density: dense}
    leaf: {length_in: [2, 5], outline: [ovate, elliptic, oblong], ratio: 1.8, tip: [round, acute], base: round, stalk: 0.12, color: dark, details: glossy}
    fruit: {type: berry, color: [purple, black, wine], size_in: 0.45, ratio: 1.2, cluster: raceme, posture: hanging}
    bark: {type: mottled, color: light-gray, inner: brown, twig: gray}
    account:
      look_for: A straight, patchy-barked hammock tree whose leaf stalks each wrap the twig in a small collar.
      description: One of the most abundant trees in South Florida's tropical woods, with a compact, dark crown. Leaves on seedlings and sprouts may be two or three times the size of those overhead. White-crowned pigeons and raccoons feed on the fruit.
      size: Usually 20 to 40 ft tall, at times 60 ft.
      leaves: Alternate, leathery and oval, 2 to 5 in long on adult branches, with a blunt tip.
      flowers: Small and creamy, without petals, on slim spikes 2 to 4 in long in spring.
      fruit: Egg-shaped, dark purple and nearly ½ in long, in short strings on female trees in fall and winter.
      bark: Light gray, flaking in large plates over brown and purplish patches.
      twigs: Smooth, gray and ringed at the joints.
      habitat: Coastal and rockland hammocks from Brevard County to Key West.
    similar:
      Coccoloba uvifera: Leaves are circular, much larger and red-veined.
      Metopium toxiferum: Poisonwood, which causes a severe rash, has black-stained, orange-patched bark and compound leaves.
      Ficus aurea: Has milky sap, a long pointed end bud and aerial roots.
  - id: 709
    latin: Coccoloba uvifera
    name: Seagrape
    other_names: [Sea grape, Uva de playa]
    states: FL
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [6, 35], spread: 1.25, bare_trunk: 0.15, stems: 3, details: crooked}
    leaf: {length_in: [4, 10], outline: round, ratio: 0.88, tip: [round, notched], base: heart, veins: looping, stalk: 0.07, color: green, details: [glossy, red-stalk]}
    fruit: {type: berry, color: [purple, green, red], size_in: 0.75, cluster: raceme, count: 20, posture: hanging}
    bark: {type: mottled, color: gray, inner: tan, twig: gray-brown}
    account:
      look_for: Stiff, round, red-veined leaves the size of saucers, on a sprawling tree at the top of the beach.
      description: Facing the surf it is a low, wind-flattened thicket that holds the dune together; behind shelter it becomes a broad tree with several twisting trunks. Its fallen leaves lie on the sand like scraps of leather.
      size: From 6 to 35 ft tall and usually wider.
      leaves: Alternate, 4 to 10 in across, with a heart-shaped base. They emerge shiny bronze and turn red one by one before dropping.
      flowers: Tiny, ivory and fragrant, on narrow spikes up to 1 ft long, chiefly in spring.
      fruit: About ¾ in long and mostly stone, hanging in grapelike bunches that ripen unevenly to purple in late summer.
      bark: Smooth and thin, peeling in patches of gray, cream and light brown.
      twigs: Stout, with a reddish sheath at each leaf.
      habitat: Dunes and coastal hammocks of central and southern Florida.
    similar:
      Coccoloba diversifolia: An upright tree with smaller leaves that are longer than wide.
      Chrysobalanus icaco: Its rounded leaves are at most 3 in long, and its fruits are not in strings.
