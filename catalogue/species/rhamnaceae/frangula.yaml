shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, outline: [elliptic, oblong], base: round, veins: straight, stalk: 0.14}
  flower: {color: [yellow-green, green, white]}
  fruit: {type: berry, color: [black, red, purple], ratio: 1, cluster: axil}
species:
  - id: 738
    latin: Frangula betulifolia
    name: Birchleaf buckthorn
    other_names: [Beechleaf frangula]
    synonyms: [Rhamnus betulifolia]
    states: AZ NM NV TX UT
    frequency: occasional
    caution:
      poison: The berries and bark are poisonous and cause vomiting and diarrhea.
    plant: {habit: [shrub, tree], form: upright, height_ft: [3, 18], spread: 0.9}
    leaf: {length_in: [2, 5.5], outline: [elliptic, oblong, obovate], ratio: 1.9, margin: [fine, toothed], tip: [acute, round], color: green, underside: [hairy, green], autumn: yellow}
    fruit: {size_in: 0.35}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: A thornless canyon shrub with thin, bright green, straight-veined leaves and fuzzy buds that lack scales.
      description: Its broad foliage looks surprisingly lush for the Southwest, and it keeps to shade and damp ground. Plants of seeps and hanging gardens on the Colorado Plateau have wider, thicker leaves and are sometimes treated as a separate species.
      size: Usually 3 to 10 ft tall, rarely a slim tree of 18 ft.
      leaves: Alternate, 2 to 5½ in long and finely toothed, with evenly spaced side veins and soft hair beneath.
      flowers: Small, greenish and five-parted, in stalked clusters at the leaf bases in May and June.
      fruit: About ⅓ in wide, passing from red to purplish black in fall, usually with three stones.
      bark: Smooth and gray to dark brown.
      twigs: Reddish and downy when young.
      habitat: Stream banks, cliff bases and moist mountain canyons at about 3,500 to 9,000 ft.
    similar:
      Frangula californica: Leaves are evergreen, leathery and, in the Southwest, whitish beneath.
      Alnus oblongifolia: Has doubly toothed leaves and woody little cones.
  - id: 739
    latin: Frangula californica
    name: California coffeeberry
    other_names: [Coffeeberry, California buckthorn, Hoary coffeeberry]
    synonyms: [Rhamnus californica, Rhamnus tomentella]
    states: AZ CA NM NV OR
    frequency: common
    caution:
      poison: The bark and berries can cause severe stomach upset.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 16], spread: 1.15, density: dense}
    leaf: {persistence: evergreen, length_in: [1, 4], ratio: 2.4, margin: [fine, entire], tip: [acute, round], color: dark, underside: [green, pale, white-felt], details: rolled}
    fruit: {size_in: 0.45}
    bark: {type: smooth, color: gray-brown, twig: red}
    account:
      look_for: A rounded evergreen with reddish twigs, oblong leathery leaves and berries in green, red and black together.
      description: Coffeeberry is named for its seeds, which are shaped like coffee beans. Near the coast its leaves are dark and smooth, while inland forms are gray and velvety. Band-tailed pigeons, thrushes and bears take the fruit in fall.
      size: Usually 4 to 10 ft tall, from 3 ft on sea bluffs to 16 ft in shade.
      leaves: Alternate and 1 to 4 in long, finely toothed or smooth, with edges often turned under.
      flowers: Greenish stars about ⅛ in wide, in small clusters from April to July.
      fruit: Round, juicy and nearly ½ in across, generally with two stones.
      bark: Gray-brown and smooth or slightly checked.
      twigs: Thornless, ending in small, hairy buds without scales.
      habitat: Coastal scrub, chaparral, oak woodland and canyons up to about 7,500 ft.
    similar:
      Heteromeles arbutifolia: Leaves are stiff and sharply toothed, and the red berries hang in large clusters.
      Frangula purshiana: Has larger, thinner, strongly ribbed leaves that fall in winter.
      Umbellularia californica: Leaves are untoothed and intensely aromatic.
  - id: 740
    latin: Frangula caroliniana
    name: Carolina buckthorn
    other_names: [Indian cherry]
    synonyms: [Rhamnus caroliniana]
    states: AL AR FL GA IL IN KY LA MD MO MS NC OH OK SC TN TX VA
    frequency: occasional
    caution:
      poison: The fruit and bark are mildly poisonous and upset the stomach.
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 40], spread: 0.75}
    leaf: {length_in: [2, 5.5], ratio: 2.6, margin: [fine, entire, wavy], tip: [acute, taper], color: dark, underside: [green, hairy], autumn: yellow, details: glossy}
    flower: {color: [yellow-green, cream, yellow, white]}
    fruit: {color: [black, red], size_in: 0.35}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Very glossy oblong leaves with neat parallel veins, and berries that turn from red to black.
      description: A slender, open understory tree that has no thorns in spite of its name. It is easiest to notice in early fall, when the fruit is pinkish red, and again in early winter, when it still holds green or yellow leaves. Catbirds and other songbirds carry off the ripe berries. The invasive glossy buckthorn of Europe is similar, but has shorter, blunter leaves that are widest above the middle.
      size: Usually 10 to 20 ft tall, rarely 40 ft, with a trunk up to 6 in thick.
      leaves: Alternate and 2 to 5½ in long, with faint teeth or none and 8 to 10 pairs of veins that curve up at the edge.
      flowers: Small, pale, five-parted bells, bunched at the leaf bases in May and June.
      fruit: Round and about ⅓ in wide, with three stones, fully black by October.
      bark: Thin and ash gray, often with dark blotches.
      twigs: Slim and reddish brown, tipped with a tan, woolly bud that has no scales. They smell of almond when snapped.
      habitat: Limestone woods, glade edges, ravines and stream banks.
    similar:
      Rhamnus lanceolata: Has scaly buds, smaller leaves and four-parted flowers.
      Ilex decidua: Leaves are small, blunt and scalloped, and the berries stay red.
      Prunus serotina: Leaves are distinctly toothed, and the fruit hangs in long strings.
  - id: 741
    latin: Frangula purshiana
    name: Cascara
    other_names: [Cascara buckthorn, Cascara sagrada, Chittem]
    synonyms: [Rhamnus purshiana]
    states: CA ID MT OR WA
    frequency: common
    caution:
      poison: The fresh bark and the berries cause violent cramps and diarrhea; do not use the sticks as skewers.
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 50], spread: 0.65}
    leaf: {persistence: [deciduous, evergreen], length_in: [2, 6], outline: [oblong, elliptic, obovate], ratio: 2.1, margin: [fine, entire, wavy], tip: [acute, round], color: dark, underside: [green, hairy], autumn: yellow, details: clustered}
    fruit: {size_in: 0.4}
    bark: {type: smooth, color: gray, inner: yellow, twig: red-brown}
    account:
      look_for: Oblong leaves ribbed like a washboard, gathered near twig tips that end in naked, rusty buds.
      description: A small, thornless tree of northwestern woods, easily mistaken for a young alder. Generations of cutting made large trunks uncommon, but stumps sprout readily. Seedlings often hold their leaves through a mild winter.
      size: Usually 15 to 30 ft tall, up to 50 ft, with a trunk as much as 20 in thick. On dry sites it is a many-stemmed shrub under 15 ft.
      leaves: Alternate, though sometimes nearly paired, 2 to 6 in long, with 9 to 15 pairs of sunken parallel veins and very fine teeth or none. In fall they turn clear yellow in shade, with orange, red or purple added in sun.
      flowers: Tiny, five-parted greenish cups in stalked clusters of 10 to 25 among the leaves from April to June.
      fruit: A purplish black berry under ½ in wide, red while ripening, and a favorite of band-tailed pigeons. Its yellowish pulp usually holds three smooth stones.
      bark: Thin, smooth and gray, often mottled with chalky patches, and yellow inside.
      twigs: Red-brown and finely hairy. The winter buds are tiny folded leaves.
      habitat: Moist bottomlands, stream banks, forest edges and conifer understory below about 5,000 ft, often with bigleaf maple and red alder.
    similar:
      Alnus rubra: Leaves have coarse, blunt teeth, and it bears catkins and small cones.
      Frangula californica: An evergreen shrub with smaller, leathery leaves.
