shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: [scalloped, coarse, wavy], tip: [round, acute], veins: straight, stalk: 0.12}
  fruit: {type: capsule, color: [tan, brown, green], cluster: spike, parts: 2, details: [beaked, hairy]}
species:
  - id: 520
    latin: Fothergilla gardenii
    name: Dwarf witch-alder
    other_names: [Dwarf fothergilla, Coastal witch-alder]
    states: AL FL GA NC SC
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: thicket, height_ft: [1, 4], spread: 1.3}
    leaf: {length_in: [1, 2.5], outline: [obovate, elliptic, oblong], ratio: 1.8, margin: [scalloped, coarse, wavy, entire], base: round, color: blue-green, underside: [hairy, pale], autumn: red}
    flower: {color: [white, cream], type: brush, size_in: 1.3, posture: erect, details: bare-twig}
    fruit: {size_in: 0.35}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Little white bottlebrushes on bare, knee-high twigs at the edge of a pine savanna.
      description: A low, suckering relative of witch-hazel that depends on fire to keep taller shrubs from shading it out. It is now far easier to find in gardens than in the wild, where the Carolinas hold most of it.
      size: Only 1 to 3 ft tall, rarely 4 ft, in small colonies.
      leaves: Alternate, 1 to 2½ in long and hairy on both sides, with a few blunt teeth near the tip or none. They turn orange and scarlet late in fall.
      flowers: Honey-scented and without petals, the white stamens massed in spikes 1 to 2 in long from March to early May.
      fruit: A downy, two-beaked capsule about ⅓ in long that flings out two shiny seeds.
      bark: Smooth and grayish brown on very slender stems.
      twigs: Zigzag, with tufts of tan hair.
      habitat: Pocosin margins, wet savannas and pitcher plant bogs of the Coastal Plain.
    similar:
      Fothergilla major: A head-high upland shrub with larger leaves that unfold as it blooms.
      Clethra alnifolia: Has sharply toothed leaves and blooms in midsummer.
  - id: 521
    latin: Fothergilla major
    name: Mountain witch-alder
    other_names: [Large fothergilla, Large witch-alder]
    synonyms: [Fothergilla monticola, Fothergilla latifolia]
    states: AL AR GA NC SC TN
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: upright, height_ft: [3, 15], spread: 0.9}
    leaf: {length_in: [2, 5], outline: [obovate, round, elliptic, ovate], ratio: 1.3, base: oblique, color: green, underside: [pale, hairy, green], autumn: orange}
    flower: {color: [white, cream], type: brush, size_in: 2.2, posture: erect}
    fruit: {size_in: 0.5}
    bark: {type: smooth, color: gray, twig: brown}
    account:
      look_for: Upright, creamy bottlebrush flowers among young leaves that look like witch-hazel's.
      description: An uncommon shrub of widely scattered colonies in the southern Appalachians and Piedmont, with an outpost in Arkansas. In October a single bush may show yellow, orange and purple-red together.
      size: Usually 3 to 10 ft tall, sometimes 15 ft, with many stems from spreading roots.
      leaves: Alternate, broad and 2 to 5 in long, often whitish beneath, with coarse, shallow teeth from about the middle outward.
      flowers: Fragrant spikes 1 to 3 in long, made entirely of thick white stamens with yellow tips, in April and May.
      fruit: Woody, felted capsules ½ in long, each with two sharp horns, grouped at the twig end.
      bark: Thin, gray and unbroken.
      twigs: Brown and fuzzy, with short-stalked buds.
      habitat: Dry rocky ridges, bluffs and bouldery riverbanks on acid soil.
    similar:
      Hamamelis virginiana: Has yellow ribbonlike flowers in fall, and its capsules sit along the twigs.
      Fothergilla gardenii: A knee-high plant of coastal bogs, with leaves half the size.
