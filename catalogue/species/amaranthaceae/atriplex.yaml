shared:
  plant: {habit: shrub}
  leaf: {type: simple, arrangement: alternate, persistence: [evergreen, deciduous], margin: entire, veins: faint, color: gray-green, underside: [pale, white-felt]}
  flower: {color: [yellow, yellow-green, green]}
species:
  - id: 5
    latin: Atriplex canescens
    name: Fourwing saltbush
    other_names: [Chamiso, Chamiza, Wingscale]
    states: AZ CA CO ID KS MT ND NE NM NV OK OR SD TX UT WA WY
    frequency: common
    plant: {form: bushy, height_ft: [2, 15], spread: 1.3}
    leaf: {length_in: [0.4, 2], outline: [linear, oblanceolate, oblong], ratio: 6.5, tip: [round, acute], base: wedge, stalk: 0}
    fruit: {type: winged, also: dry, color: [tan, yellow-green, yellow], size_in: 0.55, ratio: 1, cluster: spike, parts: 4}
    bark: {color: gray-brown, type: scaly, twig: light-gray}
    account:
      look_for: A gray, narrow-leaved, unscented shrub loaded with papery fruits that each have four wings.
      description: The most widespread woody saltbush, at home from the hot deserts to the northern plains. Its shape varies from low and tidy to tall and straggling. Plants are usually male or female, but some change sex after a hard winter or a drought.
      size: Commonly 2 to 6 ft tall, up to 15 ft on the best sites, and as wide or wider.
      leaves: Alternate, stalkless and strap-shaped, about ½ to 2 in long, with smooth edges. A gray, branlike scurf coats both sides, and most stay on through winter.
      flowers: Tiny and without petals, from spring to late summer. Males form yellowish beads along branched spikes; females are greenish.
      fruit: About ½ in across, with four wings set at right angles, ripening from yellow-green to straw color in heavy masses that last into winter.
      bark: Gray-brown, splitting and flaking on old trunks.
      twigs: Stiff, brittle and pale with scurf, but not spiny.
      habitat: Dunes, washes, grassland, roadsides and pinyon-juniper slopes, on salty or ordinary soil up to about 8,000 ft.
    similar:
      Atriplex polycarpa: Leaves are mostly under ½ in long, and the tiny fruits lack broad wings.
      Atriplex gardneri: Usually below knee height, with warty or toothed, wingless fruits.
      Artemisia cana: The narrow leaves are silky and smell strongly of sage.
  - id: 6
    latin: Atriplex confertifolia
    name: Shadscale
    other_names: [Shadscale saltbush, Spiny saltbush]
    states: AZ CA CO ID MT ND NM NV OR TX UT WY
    frequency: common
    plant: {form: mound, height_ft: [1, 3], spread: 1.4, density: dense, thorns: always}
    leaf: {length_in: [0.3, 1], outline: [ovate, round, elliptic], ratio: 1.3, tip: [round, acute], base: round, stalk: 0.15, scent: faint}
    fruit: {type: winged, also: dry, color: [tan, pink, yellow-green], size_in: 0.4, ratio: 1.1, cluster: axil, parts: 2}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: A low, rounded, spiny gray bush with small roundish leaves crowded like fish scales.
      description: Shadscale covers vast stretches of Great Basin valley floor too dry and salty for sagebrush. The evenly spaced mounds look drab for most of the year, then flush pink and rose as fruit and foliage age in fall. Whole stands may die after a run of unusually wet years.
      size: From 1 to 3 ft tall and somewhat broader.
      leaves: Alternate, egg-shaped to nearly round and ⅓ to 1 in long, on very short stalks. They are untoothed and mealy gray on both faces, and can smell of fish when crushed.
      flowers: Small yellowish or greenish knots among the upper leaves in spring and early summer, with the sexes on different plants.
      fruit: One seed pressed between two leaflike, mostly smooth-edged bracts up to ½ in long, turning pinkish and then tan.
      bark: Dull gray-brown and cracked on the short, gnarled base.
      twigs: Rigid and straw-colored, shedding their leaves to become sharp, tapering spines.
      habitat: Alkaline flats, gravelly fans and shale badlands, mostly between 2,000 and 7,000 ft.
    similar:
      Grayia spinosa: Leaves are longer and greener, and the fruit bracts are sealed into a flat pouch.
      Atriplex canescens: Spineless, with narrow leaves and four-winged fruit.
      Artemisia spinescens: Has hairy, finely divided, strong-smelling leaves.
  - id: 7
    latin: Atriplex gardneri
    name: Gardner's saltbush
    other_names: [Nuttall's saltbush, Saltsage]
    synonyms: [Atriplex nuttallii, Atriplex tridentata, Atriplex cuneata, Atriplex falcata]
    states: AZ CA CO ID MT ND NE NM NV OR SD UT WA WY
    frequency: common
    plant: {form: mat, height_ft: [0.5, 3], spread: 2.5}
    leaf: {arrangement: [alternate, opposite], length_in: [0.5, 2], outline: [oblanceolate, oblong, linear, obovate], ratio: 3.8, tip: round, base: wedge, stalk: 0.08}
    flower: {color: [yellow, brown, green]}
    fruit: {type: nutlets, color: [tan, brown, yellow-green], size_in: 0.2, ratio: 1.2, cluster: spike, details: warty}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: A sprawling, spineless gray-green saltbush on bare clay, with small warty fruits instead of winged ones.
      description: Woody only near the ground, this plant sends up soft new shoots each year from a spreading base. It is often the only shrub on heavy, salty badland soil, where pronghorn depend on it in winter. Several regional forms differ in height, leaf width and fruit.
      size: Usually 6 to 18 in tall and much wider, with some forms reaching 3 ft.
      leaves: Narrowly spoon-shaped to oblong, ½ to 2 in long, blunt and scurfy gray-green. Most are alternate, though the lowest may be paired.
      flowers: Male plants carry dense yellow or brown spikes from late spring through summer; females have plain greenish clusters among the leaves.
      fruit: A hard pair of bracts about ⅕ in long, often toothed at the tip and bumpy on the sides.
      bark: Gray-brown on creeping stems that may take root.
      twigs: Slender, pale and rising, dying back partway each winter.
      habitat: Shale slopes, clay flats and saline bottoms of the northern plains and intermountain basins.
    similar:
      Atriplex canescens: Taller and woody throughout, with four broad wings on each fruit.
      Atriplex confertifolia: Has spiny twigs and rounder leaves.
      Krascheninnikovia lanata: Leaves are woolly with rolled edges, and the seed spikes are cottony.
  - id: 8
    latin: Atriplex hymenelytra
    name: Desert holly
    other_names: [Desertholly, Yuma desert holly]
    states: AZ CA NV UT
    frequency: occasional
    plant: {form: mound, height_ft: [1, 4], spread: 1.2, density: dense}
    leaf: {persistence: evergreen, length_in: [0.5, 1.75], outline: [round, ovate, diamond], ratio: 1.05, margin: [coarse, spiny], tip: [acute, round], base: flat, stalk: 0.3, color: silver, underside: [white-felt, pale]}
    flower: {color: [wine, yellow, green]}
    fruit: {type: wafer, also: dry, color: [tan, yellow-green, green, red], size_in: 0.45, ratio: 1, cluster: spike}
    bark: {color: gray, twig: white}
    account:
      look_for: A compact, ghostly white shrub with twisted, jagged leaves shaped like holly.
      description: Among the most drought-hardy shrubs in North America, it grows alone on the baking gravel of Death Valley. A crust of collapsed, salt-filled hairs whitens the leaves, which stand at steep angles to dodge the noon sun. It is unrelated to true hollies.
      size: A rounded bush 1 to 3 ft tall, seldom 4 ft.
      leaves: Alternate, evergreen, ½ to 1¾ in long and about as wide, with large, irregular teeth that look sharper than they are. They may turn pinkish in summer heat.
      flowers: From January to April, in short dense spikes. Male plants show purplish red buds that open to shed yellow pollen.
      fruit: Two round, flat, veiny bracts nearly ½ in across that clasp a single seed, greenish or reddish before they dry tan.
      bark: Gray and roughened on the low, twisted trunk.
      twigs: Brittle, white-coated and spineless.
      habitat: Hot alkaline fans, washes and barren hills of the Mojave and western Sonoran deserts.
    similar:
      Atriplex confertifolia: Has smaller, untoothed leaves and spine-tipped twigs.
      Encelia farinosa: The silvery leaves are felted and mostly untoothed, below yellow daisies.
  - id: 9
    latin: Atriplex lentiformis
    name: Quailbush
    other_names: [Big saltbush, Lenscale, Brewer's saltbush]
    synonyms: [Atriplex breweri]
    states: AZ CA NV UT
    frequency: common
    plant: {form: mound, height_ft: [3, 12], spread: 1.5, density: dense, thorns: sometimes}
    leaf: {length_in: [0.5, 2], outline: [triangle, ovate, oblong, diamond], ratio: 1.4, margin: [entire, wavy], tip: [round, acute], base: flat, veins: three, stalk: 0.2, color: blue-green}
    fruit: {type: wafer, also: dry, color: [tan, brown, yellow-green], size_in: 0.16, ratio: 1, cluster: panicle, posture: hanging}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A head-high or taller dome of blue-gray, triangular leaves on salty bottomland.
      description: The largest native saltbush builds tangled thickets that reach right to the ground and shelter quail and rabbits. It marks places where groundwater is within reach. Coastal plants have larger leaves and keep them all year, while desert plants may go bare in drought.
      size: Usually 3 to 10 ft tall, at times 12 ft, and often half again as wide.
      leaves: Alternate, ½ to 2 in long and distinctly stalked, triangular to oblong with a squared or arrowhead base and a fine silvery scurf.
      flowers: Minute and yellowish, in large branching sprays from spring into fall.
      fruit: Flat, lens-shaped discs less than ¼ in wide, so numerous that they bend the branch tips.
      bark: Gray, becoming rough and fissured on thick old stems.
      twigs: Pale, rounded and widely spreading, sometimes ending in a spine.
      habitat: River floodplains, ditch banks, alkali sinks, coastal bluffs and salt marsh edges.
    similar:
      Atriplex canescens: Leaves are narrow and stalkless, and the fruit has four wings.
      Atriplex polycarpa: A smaller, finer bush with tiny bunched leaves.
  - id: 10
    latin: Atriplex polycarpa
    name: Allscale
    other_names: [Cattle saltbush, Desert saltbush, Allscale saltbush]
    states: AZ CA NV UT
    frequency: common
    plant: {form: bushy, height_ft: [2, 6], spread: 1.3, density: dense, thorns: sometimes}
    leaf: {length_in: [0.1, 0.75], outline: [oblong, oblanceolate, obovate, elliptic], ratio: 2.8, tip: [acute, round], base: wedge, stalk: 0, details: clustered}
    fruit: {type: nutlets, color: [tan, brown], size_in: 0.12, ratio: 0.9, cluster: panicle, details: warty}
    bark: {color: gray, twig: tan}
    account:
      look_for: A pale, finely twiggy desert bush with bunches of very small gray leaves and masses of tiny toothed fruits.
      description: Allscale forms nearly pure stands on fine valley soils, and once covered much land that is now irrigated farms around Phoenix and in the San Joaquin Valley. It sheds most of its foliage in a long drought and then looks straw-colored.
      size: From 2 to 6 ft tall, rounded and a little wider than high.
      leaves: Alternate or bunched, stalkless, oblong and scurfy. Most are ⅛ to ⅜ in long, reaching ¾ in on fresh shoots.
      flowers: Yellowish specks strung along slender branched spikes between spring and fall, on separate male and female plants.
      fruit: A pair of tan bracts about ⅛ in wide, with toothed rims and usually warty faces.
      bark: Gray, shallowly split near the ground.
      twigs: Thin and yellowish tan, the old bare ones sometimes weakly spiny.
      habitat: Moderately alkaline plains, washes and dry lake margins below about 5,000 ft.
    similar:
      Atriplex canescens: Has longer, strap-shaped leaves and much larger four-winged fruit.
      Ambrosia dumosa: Lower, with finely lobed leaves and spiny burs.
