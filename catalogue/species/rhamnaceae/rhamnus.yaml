shared:
  plant: {habit: shrub}
  leaf: {type: simple, arrangement: alternate, stalk: 0.12}
  flower: {color: [yellow-green, green]}
  fruit: {type: berry, size_in: 0.25, ratio: 1.05, cluster: axil}
species:
  - id: 744
    latin: Rhamnus alnifolia
    name: Alderleaf buckthorn
    other_names: [Alder-leaved buckthorn, Swamp buckthorn]
    synonyms: [Endotropis alnifolia]
    states: CA CT IA ID IL IN KY MA MD ME MI MN MT ND NH NJ NY OH OR PA RI SD TN UT VA VT WA WI WV WY
    frequency: occasional
    caution:
      poison: The berries and bark are poisonous, causing cramps and vomiting.
    plant: {form: thicket, height_ft: [1.5, 5], spread: 1.6}
    leaf: {persistence: deciduous, length_in: [2, 4.5], outline: [elliptic, ovate], ratio: 2, margin: [fine, toothed, scalloped], tip: [acute, taper], base: wedge, veins: arcuate, color: green, underside: [green, hairy]}
    fruit: {color: [black, red], size_in: 0.28}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: A knee-high, thornless wetland shrub with toothed, deeply veined leaves and black berries at their bases.
      description: This small native should not be confused with the tall, invasive European buckthorns. Its sparsely forked stems lean over and root, forming low patches. In the East it is a dependable sign of lime-rich groundwater, and often of rare orchids nearby.
      size: Low for a buckthorn, at 1½ to 3 ft and seldom 5 ft.
      leaves: Alternate and 2 to 4½ in long, with small blunt teeth and 5 to 8 pairs of veins curving toward the tip. The upper surface looks slightly quilted.
      flowers: Yellowish green, ⅛ in wide and without petals, one to three together as the leaves expand in May or June.
      fruit: About ¼ in across with three stones, ripening in late summer on female plants.
      bark: Smooth and grayish brown.
      twigs: Red-brown to gray and minutely downy, with dark, scaly buds.
      habitat: Fens, cedar swamps, wet meadows and mountain stream banks.
    similar:
      Rhamnus lanceolata: Taller, with narrower leaves and two-stoned fruit, usually on dry limestone.
      Alnus incana: Much larger, with doubly toothed leaves and small woody cones.
      Ilex verticillata: Has sharply toothed, net-veined leaves and bright red berries.
  - id: 745
    latin: Rhamnus crocea
    name: Spiny redberry
    other_names: [Redberry buckthorn, Redberry]
    synonyms: [Endotropis crocea]
    states: AZ CA
    frequency: common
    plant: {form: mound, height_ft: [2, 10], spread: 1.5, density: dense, thorns: always}
    leaf: {persistence: evergreen, length_in: [0.25, 0.8], outline: [obovate, elliptic, round], ratio: 1.35, margin: [fine, toothed, entire, spiny], tip: [round, notched], base: round, veins: faint, color: dark, underside: [green, rusty], details: [glossy, clustered]}
    fruit: {color: red, size_in: 0.22}
    bark: {color: gray, twig: red-brown}
    account:
      look_for: A low, stiff, thorn-tipped evergreen with shiny leaves smaller than a fingernail and translucent red berries.
      description: Its tight green mounds stand out in summer, when the sages around it have withered. It sprouts again after fire. Near San Diego it is the only plant on which the rare Hermes copper butterfly lays its eggs.
      size: Usually 2 to 6 ft tall, rarely 10 ft, and wider than high.
      leaves: Alternate or bunched, leathery and mostly about ½ in long, finely toothed or smooth, and often yellowish brown beneath.
      flowers: Tiny, yellow-green and four-parted, without petals, from January to April.
      fruit: A glossy, two-stoned berry nearly ¼ in wide, ripe in early summer.
      bark: Gray and close.
      twigs: Short, rigid and reddish, spreading widely and ending in points.
      habitat: Coastal sage scrub, chaparral and dry washes, mostly below 3,500 ft.
    similar:
      Rhamnus ilicifolia: Taller and without true thorns, with larger, prickly-edged leaves.
      Ceanothus cuneatus: Has dull, opposite leaves and dry, horned capsules.
  - id: 746
    latin: Rhamnus ilicifolia
    name: Hollyleaf redberry
    other_names: [Hollyleaf buckthorn]
    states: AZ CA NV OR
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [4, 15], spread: 0.9, density: dense, thorns: sometimes}
    leaf: {persistence: evergreen, length_in: [0.75, 1.6], outline: [round, ovate, elliptic], ratio: 1.25, margin: [spiny, toothed, entire], tip: [round, notched], base: round, color: dark, underside: [green, rusty], details: glossy}
    fruit: {color: red}
    bark: {type: smooth, color: dark-gray, twig: gray-brown}
    account:
      look_for: Roundish, prickly-edged evergreen leaves, often cupped and brassy beneath, with small bright red berries.
      description: One of several chaparral shrubs with hollylike foliage, it usually grows singly among scrub oaks and is overlooked until the fruit colors. Old plants may form a miniature tree with a distinct trunk. It is sometimes treated as a variety of spiny redberry.
      size: Generally 4 to 12 ft tall, reaching 15 ft.
      leaves: Alternate, leathery and ¾ to about 1½ in long, with many short, spiny teeth and a blunt tip.
      flowers: Small yellowish green stars with four points, clustered at the leaf bases from March to June.
      fruit: Shiny, oval and about ¼ in long, with two stones, in summer.
      bark: Dark gray, slightly rough with age.
      twigs: Ascending and reddish when young. They lack true thorns, but some end in a stiff point.
      habitat: Chaparral, oak woodland and desert mountain canyons up to about 6,500 ft.
    similar:
      Prunus ilicifolia: Leaves are larger, wavier and pointed, with white flower spikes and big cherries.
      Quercus berberidifolia: Bears acorns, and has buds clustered at the twig tips.
      Rhamnus crocea: Low and thorny, with leaves half as long.
  - id: 747
    latin: Rhamnus lanceolata
    name: Lanceleaf buckthorn
    other_names: [Lance-leaved buckthorn]
    synonyms: [Endotropis lanceolata]
    states: AL AR IA IL IN KS KY LA MD MO MS NE OH OK PA SD TN TX VA WI WV
    frequency: scarce
    caution:
      poison: The fruit is mildly poisonous and causes nausea and diarrhea.
    plant: {form: upright, height_ft: [4, 12], spread: 0.9}
    leaf: {persistence: deciduous, length_in: [1, 3.5], outline: [lance, elliptic, oblong], ratio: 2.8, margin: fine, tip: [taper, acute], base: wedge, veins: arcuate, color: green, underside: [green, hairy], autumn: yellow}
    fruit: {color: black}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: A thornless shrub of limestone slopes, with narrow, finely toothed leaves and black berries tucked along the twigs.
      description: An easily missed native that resembles a wild plum or young cherry until its upcurved leaf veins are noticed. The invasive common buckthorn differs in having broader, nearly opposite leaves and twigs that end in a short spine.
      size: Usually 4 to 9 ft tall, sometimes 12 ft, with several erect stems.
      leaves: Alternate and 1 to 3½ in long, somewhat shiny above and smooth or downy beneath, with minute incurved teeth.
      flowers: Greenish yellow, four-parted and fragrant, opening with the new leaves in April and May.
      fruit: Round and about ¼ in wide, with two grooved stones, ripe in midsummer.
      bark: Gray and smooth, with scattered pale pores.
      twigs: Slender, red-brown turning gray, with pointed, scaly buds.
      habitat: Bluffs, glades, rocky open woods and occasionally fens. It is most frequent in Missouri and neighboring states, and very local in the Appalachians.
    similar:
      Frangula caroliniana: Has larger, straight-veined leaves and woolly buds without scales.
      Prunus americana: Has thorny side shoots, showy white flowers and large red fruit.
