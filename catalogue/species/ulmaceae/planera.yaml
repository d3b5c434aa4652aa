species:
  - id: 986
    latin: Planera aquatica
    name: Water-elm
    other_names: [Planertree]
    states: AL AR FL GA IL KY LA MO MS NC OK SC TN TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: spreading, height_ft: [15, 50], spread: 0.95, bare_trunk: 0.2, stems: 2}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [1.2, 3], outline: ovate, ratio: 2, margin: [toothed, scalloped], tip: acute, base: oblique, veins: straight, stalk: 0.1, color: dark, underside: green}
    flower: {color: [yellow-green, green]}
    fruit: {type: bur, also: [dry, fleshy], color: [brown, green], size_in: 0.4, cluster: axil, details: warty}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: red-brown}
    account:
      look_for: A low, flaky-barked swamp tree with small elm-like leaves and soft, warty little burs in spring.
      description: The sole member of its genus, this relative of the elms can stand in floodwater for months each year. Its short trunk forks low into a broad, twiggy crown, often beneath baldcypress and tupelo. Ducks gather the fruit as it drops into the water. The name planertree honors the German botanist Johann Planer.
      size: Usually 15 to 35 ft tall, rarely 50 ft, with a trunk up to 1½ ft thick.
      leaves: Alternate in two rows, egg-shaped and 1¼ to 3 in long, dull dark green, with blunt, uneven, gland-tipped teeth. The base is only slightly lopsided, and the side veins fork near the edge.
      flowers: Tiny, greenish and without petals, bunched along the twigs from February to April.
      fruit: A wingless, nutlike fruit under ½ in long, covered with irregular fleshy prongs and ripe in April or May.
      bark: Gray-brown, shedding long, thin scales to uncover reddish patches.
      twigs: Very slender, zigzag and dark red, never corky.
      habitat: River swamps, sloughs, oxbow lakes and muddy banks of the Coastal Plain and lower Mississippi Valley.
    similar:
      Ulmus americana: Leaves are larger and sharply double-toothed, and the fruit is a flat wafer.
      Ulmus alata: Twigs often have corky wings, and the leaf teeth are doubled.
      Carpinus caroliniana: The trunk is smooth, gray and fluted.
