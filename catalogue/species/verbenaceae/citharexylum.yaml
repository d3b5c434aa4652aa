shared:
  leaf: {type: simple, arrangement: opposite, persistence: evergreen, base: wedge}
  flower: {color: white, type: open, petals: 5}
species:
  - id: 995
    latin: Citharexylum berlandieri
    name: Berlandier's fiddlewood
    other_names: [Tamaulipan fiddlewood, Orcajuela]
    states: TX
    frequency: scarce
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 20], spread: 0.9, details: crooked}
    leaf: {length_in: [1, 3], outline: [elliptic, ovate, obovate], ratio: 2, margin: [entire, toothed], tip: [acute, round], stalk: 0.18, color: green, underside: [hairy, green]}
    flower: {size_in: 0.22, cluster: spike}
    fruit: {type: berry, color: [orange, red, black], size_in: 0.25, cluster: raceme, count: 10, details: calyx}
    bark: {type: smooth, color: light-gray, twig: gray}
    account:
      look_for: Tight clusters of orange, red and black berries on a thornless, crooked shrub with paired leaves.
      description: A Mexican species that reaches the United States around Brownsville, where it is one of the few unarmed plants in the brush. Heavy crops bend the twigs and attract chachalacas and other birds. The foliage takes on an orange cast in drought or cold.
      size: Usually 6 to 15 ft tall, occasionally 20 ft.
      leaves: Opposite and 1 to 3 in long, often velvety beneath, smooth-edged or with a few teeth near the tip.
      flowers: White and under ¼ in wide, in short spikes at the branch ends from February through summer.
      fruit: Shiny, round and ¼ in wide, darkening as it ripens, with two stones.
      bark: Smooth and pale gray.
      twigs: Squarish, finely lined and downy when young.
      habitat: Clay dunes, thickets and palm groves in the lower Rio Grande Valley.
    similar:
      Ehretia anacua: Also has orange berries, but its sandpapery leaves are alternate.
      Lantana urticoides: Has rough, coarsely toothed, pungent leaves and orange flower heads.
  - id: 996
    latin: Citharexylum spinosum
    name: Florida fiddlewood
    other_names: [Fiddlewood, Spiny fiddlewood]
    synonyms: [Citharexylum fruticosum]
    states: FL
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 30], spread: 0.65, stems: 2}
    leaf: {persistence: [evergreen, deciduous], length_in: [2.5, 6], outline: [elliptic, oblong, obovate], ratio: 2.6, margin: entire, tip: [acute, round, notched], stalk: 0.17, color: yellow-green, underside: green, details: [glossy, red-stalk]}
    flower: {size_in: 0.3, cluster: raceme, posture: hanging}
    fruit: {type: berry, color: [orange, red-brown, black], size_in: 0.4, cluster: raceme, count: 14, posture: hanging, details: calyx}
    bark: {type: fibrous, color: gray-brown, twig: tan, relief: fine}
    account:
      look_for: Glossy paired leaves on orange stalks, with dangling strings of white flowers or orange berries.
      description: A slender, often several-trunked tree with no spines at all, in spite of its Latin name. The English name is usually traced to the French bois fidèle, for its dependable timber. Only female trees carry fruit.
      size: From 10 to 30 ft tall, shrubby in open pineland.
      leaves: Opposite, leathery and 2½ to 6 in long, yellowish green with a pale midrib and a raised net of veins.
      flowers: Sweetly fragrant and about ⅓ in wide, along drooping stalks 2 to 5 in long, in any month.
      fruit: Round and under ½ in wide, staying orange-brown for weeks before turning nearly black.
      bark: Light brown, smooth at first and later loosening in narrow strips.
      twigs: Slightly four-angled, with raised, peglike leaf scars.
      habitat: Hammock edges and pine rocklands from Cape Canaveral to the Keys.
    similar:
      Bourreria succulenta: Has alternate, rounder leaves and orange fruit in branching clusters.
      Sideroxylon salicifolium: Leaves are alternate, the sap is milky and the berries hug the twigs.
