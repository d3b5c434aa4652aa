shared:
  leaf: {arrangement: alternate, margin: entire, underside: green}
  flower: {color: [cream, white, yellow-green]}
species:
  - id: 154
    latin: Bursera microphylla
    name: Elephant tree
    other_names: [Torote, Littleleaf elephant tree]
    states: AZ CA
    frequency: scarce
    plant: {habit: [tree, shrub], form: spreading, height_ft: [5, 20], spread: 1.4, bare_trunk: 0.15, stems: 3, density: sparse, details: [crooked, massive]}
    leaf: {type: pinnate, persistence: [deciduous, evergreen], length_in: [1, 3], leaflets: [7, 35], leaflet_in: 0.3, outline: [oblong, linear], ratio: 4, tip: round, veins: faint, color: green, scent: strong}
    fruit: {type: berry, also: dry, color: [purple, wine, red-brown], size_in: 0.3, ratio: 1.2, posture: hanging}
    bark: {type: peeling, color: tan, inner: green, twig: red-brown, details: curls}
    account:
      look_for: A squat, swollen trunk with pale papery bark, tapering quickly into dark red twigs.
      description: A Mexican tree that crosses the border only on nearly frost-free desert mountains. It stores water in its fat limbs and leafs out whenever rain allows. The air around it smells of pine and citrus.
      size: Mostly 5 to 12 ft tall, rarely 20 ft, and wider than high.
      leaves: Alternate and ferny, 1 to 3 in long, with 7 to 35 narrow leaflets about ¼ in long, shed in drought or cold.
      flowers: Creamy, under ¼ in wide, alone or a few together in early summer.
      fruit: Purplish or reddish brown, three-angled and about ⅓ in long, splitting to show one yellow-orange stone.
      bark: Whitish to buff, peeling in thin sheets from a green layer.
      twigs: Cherry red to brown and thornless.
      habitat: Rocky slopes and fans in southwestern Arizona and the Anza-Borrego region of California.
    similar:
      Parkinsonia microphylla: Has smooth green bark, spine-tipped twigs and bean pods.
      Olneya tesota: Has paired spines, gray-green scentless leaves and stringy gray bark.
  - id: 155
    latin: Bursera simaruba
    name: Gumbo limbo
    other_names: [Tourist tree, West Indian birch]
    synonyms: [Elaphrium simaruba]
    states: FL
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [25, 60], spread: 1, details: [crooked, massive]}
    leaf: {type: pinnate, persistence: [deciduous, evergreen], length_in: [4, 12], leaflets: [3, 9], leaflet_in: 2.5, outline: [ovate, elliptic], ratio: 1.8, tip: [taper, acute], base: oblique, color: green, scent: strong, details: glossy}
    fruit: {type: berry, also: dry, color: [wine, red, red-brown, green], size_in: 0.45, ratio: 1.3, cluster: raceme}
    bark: {type: peeling, color: cinnamon, inner: green, twig: red-brown, details: curls}
    account:
      look_for: Shiny copper-red bark that peels in tissue-thin curls, like a sunburned tourist.
      description: The most recognizable tree of South Florida's hammocks, with thick, muscular limbs that bend outward from low on the trunk. Cut branches root so easily that they are set out as living fence posts.
      size: From 25 to 60 ft tall, with a trunk 1 to 3 ft thick.
      leaves: Alternate, 4 to 12 in long, with 3 to 9 pointed, lopsided leaflets that smell of turpentine. They drop briefly in late winter.
      flowers: Tiny and greenish cream, in narrow clusters with the new spring leaves.
      fruit: Dark red, three-sided and nearly ½ in long, taking about a year to ripen and split.
      bark: Smooth and oily-looking, red or silvery outside and green underneath.
      twigs: Stout and reddish brown, with gummy, fragrant sap.
      habitat: Coastal hammocks and shell mounds from Tampa Bay and Cape Canaveral south.
    similar:
      Metopium toxiferum: Poisonwood, which causes a severe rash, has black stains on its flaking bark and blunter leaflets.
      Swietenia mahagoni: Has rough, dark bark and leaves with no end leaflet.
