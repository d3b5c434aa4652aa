shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, veins: looping}
  flower: {color: [green, yellow-green]}
  fruit: {type: berry, posture: hanging}
species:
  - id: 613
    latin: Nyssa aquatica
    name: Water tupelo
    other_names: [Tupelo gum, Cotton gum]
    synonyms: [Nyssa uniflora]
    states: AL AR FL GA IL KY LA MO MS NC SC TN TX VA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [60, 100], spread: 0.4, bare_trunk: 0.45, details: buttressed}
    leaf: {length_in: [4, 10], outline: [ovate, oblong, elliptic], ratio: 2, margin: [entire, coarse], tip: [taper, acute], base: round, stalk: 0.3, color: dark, underside: [pale, hairy], autumn: yellow, details: glossy}
    fruit: {color: [purple, wine, blue, black], size_in: 1.1, ratio: 2, count: 1, details: stalked}
    bark: {type: furrowed, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: A trunk that swells like a bottle where it stands in the water, under large, long-stalked leaves.
      description: The chief companion of baldcypress in deep southern swamps, able to live where the ground is flooded for most of the year. Above its huge base the trunk often curves a little before rising to a narrow crown. Old trees are commonly hollow and house bats, and the fruit floats off to sprout on mud when the water drops.
      size: Usually 60 to 90 ft tall, sometimes 100 ft, with a trunk 2 to 4 ft thick above a base twice as wide.
      leaves: Alternate, 4 to 10 in long and pointed, smooth-edged or with a few large, stray teeth. They are shiny above, pale and cottony beneath.
      flowers: Small and greenish in March and April, the male in round heads and the female solitary, usually on different trees.
      fruit: Oblong, reddish to dark purple with pale specks and about 1 in long, hanging singly on a stalk longer than itself. The stone is sharply ribbed.
      bark: Gray-brown and thin, in narrow, scaly ridges.
      twigs: Stout and red-brown, with small round buds and cross walls in the pith.
      habitat: River swamps, sloughs and oxbow lakes of the Coastal Plain and lower Mississippi Valley.
    similar:
      Nyssa biflora: Leaves are narrow, short-stalked and usually under 4 in long, with small fruit in pairs.
      Nyssa ogeche: Leaves are blunt and short-stalked, and the fruit is red.
      Populus heterophylla: Leaves are heart-shaped and finely toothed all around.
  - id: 614
    latin: Nyssa biflora
    name: Swamp tupelo
    other_names: [Swamp blackgum, Swamp gum]
    synonyms: [Nyssa sylvatica var. biflora, Nyssa ursina]
    states: AL AR DE FL GA IL KY LA MD MO MS NC NJ SC TN TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: columnar, height_ft: [40, 100], spread: 0.38, bare_trunk: 0.4, details: buttressed}
    leaf: {length_in: [1.5, 6], outline: [oblanceolate, elliptic, oblong], ratio: 2.8, margin: entire, tip: [round, acute], base: wedge, stalk: 0.13, color: dark, underside: [green, pale], autumn: red, details: glossy}
    fruit: {color: [blue, black], size_in: 0.45, ratio: 1.3, cluster: umbel, count: 2, details: stalked}
    bark: {type: furrowed, color: gray, twig: red-brown}
    account:
      look_for: A swollen-based tree in still, dark water, with small, narrow, blunt leaves and blue fruit in pairs.
      description: The wetland twin of blackgum, long treated as a variety of it. It favors shallow, acid water with little current, often beside pondcypress, and leaves the deep river swamps to water tupelo. Its roots may loop up out of the mud. A shrubby form grows in wet pinelands near the Apalachicola River.
      size: Usually 40 to 80 ft tall, reaching 100 ft, with a trunk 2 to 3 ft thick above the flare.
      leaves: Alternate, 1½ to 4 or sometimes 6 in long and seldom over 2 in wide, rather leathery, untoothed and broadest toward the tip. They are often dark-spotted by late summer and turn red early.
      flowers: Tiny and green, on slender stalks among the young leaves from April to June, and busy with bees.
      fruit: Blue-black, oval and nearly ½ in long, usually two to a stalk, each with a plainly ribbed stone. Bears and robins feed on them in fall.
      bark: Gray, with long, rough ridges that sometimes break into blocks.
      twigs: Slim and stiff, set nearly square to the branch, with fine partitions in the pith.
      habitat: Blackwater swamps, ponds, bays and seepy flatwoods, mainly on the Coastal Plain.
    similar:
      Nyssa sylvatica: Grows on drier ground, with broader, short-pointed leaves and no swollen base.
      Nyssa aquatica: Leaves are long-stalked and up to 10 in long, and the inch-long fruit hangs singly.
  - id: 615
    latin: Nyssa ogeche
    name: Ogeechee tupelo
    other_names: [Ogeechee lime, White tupelo]
    states: AL FL GA SC
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [20, 60], spread: 0.75, stems: 3, details: [buttressed, crooked]}
    leaf: {length_in: [3, 6], outline: [oblong, obovate, elliptic], ratio: 2.2, margin: entire, tip: [round, acute], base: wedge, stalk: 0.13, color: dark, underside: [hairy, pale], autumn: yellow}
    fruit: {color: [red, orange], size_in: 1.3, ratio: 1.8, count: 1}
    bark: {type: scaly, color: dark-brown, twig: red-brown}
    account:
      look_for: Several crooked trunks rising from one swollen base at a river's edge, with red, olive-shaped fruit.
      description: A low, leaning tupelo of southern Georgia and northern Florida, which William Bartram admired along the Ogeechee River. Gnarled old trees line the upper Suwannee. Each spring beekeepers set hives beside the great stands on the Apalachicola for the few weeks of bloom.
      size: Usually 20 to 40 ft tall, occasionally 60 ft, and sometimes only a large shrub.
      leaves: Alternate, 3 to 6 in long, short-stalked and nearly always untoothed, with a rounded end that bears a tiny point. The underside is grayish and velvety.
      flowers: Greenish and very small, the male packed in balls and the female single, in April and early May.
      fruit: Oblong, red and 1 to 1½ in long, on a stalk shorter than itself, from late summer. The stone has papery wings.
      bark: Dark brown, unevenly cracked into scaly plates.
      twigs: Red-brown and velvety in their first year.
      habitat: Banks of blackwater rivers, sloughs and lake margins that are flooded for long periods.
    similar:
      Nyssa aquatica: Leaves are long-pointed, and the purple fruit hangs on a long stalk.
      Nyssa biflora: Leaves are smaller and hairless, and the fruit is blue and under ½ in long.
  - id: 616
    latin: Nyssa sylvatica
    name: Blackgum
    other_names: [Black tupelo, Sourgum, Pepperidge, Tupelo, Beetlebung]
    states: AL AR CT DC DE FL GA IL IN KY LA MA MD ME MI MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: pyramidal, height_ft: [30, 100], spread: 0.55, details: layered}
    leaf: {length_in: [2, 6], outline: [obovate, elliptic], ratio: 1.9, margin: [entire, wavy, coarse], tip: [acute, taper], base: wedge, stalk: 0.18, color: dark, underside: [green, pale, hairy], autumn: red, details: [glossy, clustered]}
    fruit: {color: [blue, black], size_in: 0.45, ratio: 1.3, cluster: umbel, count: 3, details: stalked}
    bark: {type: blocky, color: gray, twig: red-brown, relief: coarse}
    account:
      look_for: Branches that leave the trunk at right angles, with plain, glossy oval leaves that turn scarlet before other trees change.
      description: Easy to overlook in summer, this tree gives itself away in August by dropping a few blood-red leaves on the path. It is the longest-lived hardwood in the East, with some swamp trees past 600 years. The cross-grained wood is almost impossible to split, but old trunks hollow out and their tops break flat.
      size: Usually 30 to 70 ft tall, reaching 100 ft, with a trunk 1 to 3 ft thick.
      leaves: Alternate, often bunched on short side shoots, 2 to 6 in long and widest at or beyond the middle, with an abrupt point. The edges are smooth, though saplings may show a tooth or two. The paler underside is often a little hairy.
      flowers: Small and greenish, in long-stalked clusters from April to June, with the sexes mostly on separate trees.
      fruit: Blue-black ovals up to ½ in long, 2 to 4 on a long stalk, stripped by migrating birds in fall.
      bark: Gray and furrowed, on old trees broken into thick blocks like alligator hide.
      twigs: Smooth and red-brown to gray, with three dots in each leaf scar and cross walls in the pith.
      habitat: Dry ridges, moist woods and swamp borders, usually on acid soil.
    similar:
      Diospyros virginiana: Leaf scars have one curved mark instead of three dots, the buds are black, and the fruit is orange.
      Oxydendrum arboreum: Leaves are longer and finely toothed, with sprays of dry capsules.
      Nyssa biflora: Stands in water on a swollen base, with narrower, blunter leaves.
