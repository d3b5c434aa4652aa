shared:
  plant: {habit: shrub}
  leaf: {type: simple, arrangement: alternate, base: wedge, veins: three, underside: green, scent: faint}
  flower: {color: [white, cream, yellow], type: brush, size_in: 0.2, cluster: panicle}
  fruit: {type: tuft, color: white, cluster: panicle}
species:
  - id: 86
    latin: Baccharis halimifolia
    name: Groundsel tree
    other_names: [Eastern baccharis, Sea myrtle, Groundsel bush, Saltbush]
    states: AL AR CT DC DE FL GA LA MA MD MS NC NJ NY OK PA RI SC TN TX VA
    frequency: common
    caution:
      poison: The leaves and seeds are poisonous and have harmed livestock.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 20], spread: 0.9}
    leaf: {persistence: [deciduous, evergreen], length_in: [1, 3], outline: [diamond, obovate, elliptic], ratio: 1.8, margin: [coarse, toothed, entire], tip: [acute, round], stalk: 0.15, color: gray-green}
    fruit: {size_in: 0.5}
    bark: {type: furrowed, color: gray-brown, twig: green, relief: fine}
    account:
      look_for: A gray-green shrub with coarsely toothed, wedge-based leaves, smothered in silky white fluff in fall.
      description: One of the few eastern members of the aster family to reach tree size. Once mainly a plant of the shore, it has followed highways and cleared land far inland. Only female bushes turn white; the males fade to tan.
      size: Usually 3 to 10 ft tall with several stems, sometimes 20 ft.
      leaves: Alternate, thickish and 1 to 3 in long, dotted with resin. Lower ones have a few large teeth above the middle and upper ones none. They last into winter in the South.
      flowers: Small, rayless, creamy heads in broad leafy clusters from August to November.
      fruit: Tiny seeds with bright white bristles, bundled like paintbrushes ½ in long.
      bark: Gray-brown, with narrow interwoven ridges on old trunks.
      twigs: Green, hairless and finely ribbed.
      habitat: Upper edges of salt marshes, dune hollows, ditches and damp old fields. It tolerates both salt spray and road salt.
    similar:
      Iva frutescens: Leaves are mostly opposite, and the nodding green heads make no fluff.
      Morella cerifera: Has narrower, spicy, yellow-dotted leaves and waxy gray berries.
  - id: 87
    latin: Baccharis neglecta
    name: Roosevelt weed
    other_names: [Poverty weed, New Deal weed, Jara dulce]
    states: NM TX
    frequency: common
    plant: {form: upright, height_ft: [3, 15], spread: 0.75, density: sparse}
    leaf: {persistence: [deciduous, evergreen], length_in: [1, 3], outline: [linear, lance], ratio: 14, margin: [entire, toothed], tip: acute, veins: faint, stalk: 0.03, color: green}
    fruit: {size_in: 0.4}
    bark: {type: furrowed, color: gray-brown, twig: green}
    account:
      look_for: A tall, wispy, willowlike shrub of neglected ground, bending under silvery plumes in fall.
      description: It earned its names by overrunning abandoned Texas farmland in the 1930s, and it still springs up on any scraped lot or road cut. Migrating monarchs stop at the flowers. Some botanists treat it as a narrow-leaved form of willow baccharis.
      size: Commonly 3 to 10 ft tall, up to 15 ft, with ascending branches.
      leaves: Alternate, 1 to 3 in long and mostly under ⅕ in wide, gland-dotted, with smooth edges or a few small teeth.
      flowers: Greenish white rayless heads in large, loose sprays from August to November, the sexes on separate plants.
      fruit: Silky tufts nearly ½ in long that drift off on the wind.
      bark: Gray-brown and shallowly furrowed near the ground.
      twigs: Thin, green and finely grooved.
      habitat: Old fields, roadsides and dry gravel streambeds, especially on limestone soil.
    similar:
      Baccharis salicina: Leaves are broader, blunter and more plainly three-veined.
      Baccharis halimifolia: Has diamond-shaped leaves with large teeth.
  - id: 88
    latin: Baccharis pilularis
    name: Coyote brush
    other_names: [Coyote bush, Chaparral broom]
    states: CA OR
    frequency: common
    plant: {form: mound, height_ft: [0.7, 15], spread: 1.4, density: dense}
    leaf: {persistence: evergreen, length_in: [0.3, 2], outline: [obovate, wedge, oblanceolate], ratio: 1.8, margin: [coarse, toothed, entire], tip: round, stalk: 0.04, color: green}
    flower: {color: [cream, white, yellow]}
    fruit: {size_in: 0.35}
    bark: {type: furrowed, color: gray-brown, twig: green}
    account:
      look_for: A dense, bright green coastal shrub with small, stiff, blunt leaves edged by a few teeth.
      description: Usually the first shrub to invade ungrazed grassland near the Pacific, it stays green when the hills turn brown. On exposed headlands it lies flat as a mat. Its late bloom draws swarms of small wasps, flies and butterflies.
      size: Typically 3 to 8 ft tall, up to 15 ft; seaside mats may be under 1 ft.
      leaves: Alternate, evergreen and ⅓ to 2 in long, widest toward the tip, and slightly sticky and resin-scented in warm weather.
      flowers: Small rayless heads from August to December, yellowish cream on male bushes and white on females.
      fruit: Downy tufts about ⅓ in long that coat female plants like shed fur.
      bark: Gray-brown and finely fissured.
      twigs: Green, angled and brittle, often with swollen galls.
      habitat: Bluffs, dunes, canyon sides and oak woodland openings, inland to the Sierra foothills.
    similar:
      Isocoma menziesii: Bears bright yellow heads and tan seed tufts.
      Ceanothus cuneatus: Leaves are opposite, on rigid gray twigs.
      Baccharis sarothroides: Broomlike and nearly leafless.
  - id: 89
    latin: Baccharis salicifolia
    name: Mule fat
    other_names: [Seepwillow, Water wally, Batamote]
    synonyms: [Baccharis viminea, Baccharis glutinosa]
    states: AZ CA CO NM NV TX UT
    frequency: common
    plant: {form: thicket, height_ft: [4, 13], spread: 1}
    leaf: {persistence: [evergreen, deciduous], length_in: [1.5, 6], outline: [lance, linear], ratio: 7.5, margin: [toothed, entire, fine], tip: [acute, taper], stalk: 0.05, color: green, details: glossy}
    flower: {color: [white, cream, pink], cluster: flat}
    fruit: {color: [white, tan], size_in: 0.25, cluster: flat}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A streamside shrub like a willow, but with sticky three-veined leaves and flat clusters of fuzzy whitish heads.
      description: Its long, straight canes form thickets along nearly every lowland watercourse in the Southwest, bending under floods and rooting where they are buried. The thickets give off a sweet, resinous smell on hot days.
      size: Usually 4 to 10 ft tall, sometimes 13 ft, with many stems.
      leaves: Alternate, shiny and 1½ to 6 in long, lance-shaped and either toothed or smooth-edged. A vein runs close to each margin.
      flowers: Rayless, with pink-tinged bracts, at the ends of stems or short side shoots in almost any month.
      fruit: Minute ribbed seeds under off-white bristles about ¼ in long.
      bark: Gray-brown, furrowed only on the oldest canes.
      twigs: Green to reddish tan, lightly grooved and little branched.
      habitat: Sandy stream banks, springs, ditches and washes with water close beneath them.
    similar:
      Salix exigua: Leaves are grayish with one main vein, and the flowers are catkins.
      Salix lasiolepis: Leaves are whitish beneath and never sticky.
      Pluchea sericea: Has short, silvery, silky leaves and rosy flowers.
  - id: 90
    latin: Baccharis salicina
    name: Willow baccharis
    other_names: [Great Plains false willow, Emory's baccharis]
    synonyms: [Baccharis emoryi]
    states: AZ CA CO KS NM NV OK TX UT
    frequency: occasional
    plant: {form: upright, height_ft: [3, 13], spread: 0.9}
    leaf: {persistence: [deciduous, evergreen], length_in: [1, 2.75], outline: [oblanceolate, oblong, linear], ratio: 5, margin: [toothed, coarse, entire], tip: [acute, round], stalk: 0.05, color: gray-green}
    flower: {size_in: 0.3}
    fruit: {size_in: 0.45}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A much-branched shrub of salty river flats, with narrow, sparsely toothed leaves and white seed silk in fall.
      description: This baccharis lines sandy rivers from the southern plains to the Grand Canyon, commonly beside saltgrass and tamarisk. It is twiggier than mule fat, and its flower clusters are pyramid-shaped instead of flat. Cattle seldom browse it, so it tends to thicken on grazed bottomland where young willows and cottonwoods disappear.
      size: From 3 to 9 ft tall as a rule, occasionally 13 ft.
      leaves: Alternate, firm and 1 to 2¾ in long, broadest beyond the middle, with a few widely spaced teeth. The larger ones show three veins.
      flowers: Whitish rayless heads with reddish-tipped bracts, in leafy clusters from midsummer to November.
      fruit: Gleaming tufts nearly ½ in long, borne only by female plants.
      bark: Dull brown to gray, lightly ridged with age.
      twigs: Smooth, green and angled, somewhat varnished with resin.
      habitat: Floodplains, alkaline meadows, reservoir shores and desert springs.
    similar:
      Baccharis salicifolia: Has longer, tapering leaves on wandlike stems, and flat-topped flower clusters.
      Baccharis neglecta: Leaves are almost grasslike, with one evident vein.
  - id: 91
    latin: Baccharis sarothroides
    name: Desert broom
    other_names: [Broom baccharis, Rosinbush]
    states: AZ CA NM NV TX
    frequency: common
    plant: {form: broom, height_ft: [3, 13], spread: 1, density: dense}
    leaf: {type: [simple, leafless], persistence: [deciduous, evergreen], length_in: [0.2, 1.25], outline: [linear, oblanceolate], ratio: 8, margin: entire, tip: [acute, round], veins: faint, stalk: 0, color: light}
    flower: {color: [cream, white, yellow]}
    fruit: {size_in: 0.4}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A bright green, nearly leafless broom of fine upright twigs that sheds clouds of white fluff in early winter.
      description: Green stems do the work of leaves, so this shrub looks fresh in the worst drought. It seeds freely into road edges and vacant lots. In bloom it has a heavy honey scent and swarms with butterflies and bees.
      size: Usually 3 to 8 ft tall and as wide, reaching 13 ft.
      leaves: Alternate, narrow and mostly under ¾ in long, longer on seedlings. Most fall before flowering, leaving only tiny scales.
      flowers: Small cream heads set singly on countless twig tips from August to November.
      fruit: Silky tufts over ⅓ in long that pile up in drifts under female plants.
      bark: Gray-brown and furrowed at the base.
      twigs: Sharply angled, grooved and slightly sticky, without joints.
      habitat: Sandy washes, floodplains and disturbed ground in desert, grassland and coastal scrub.
    similar:
      Lepidospartum squamatum: Twigs are round and closely scaled, and the heads are yellow.
      Ephedra trifurca: Has jointed, spine-tipped stems and small papery cones.
