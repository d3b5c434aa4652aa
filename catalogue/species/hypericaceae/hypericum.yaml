shared:
  leaf: {type: simple, arrangement: opposite, margin: entire, base: wedge, veins: faint, stalk: 0}
  flower: {color: yellow, type: open, petals: 5, details: long-stamens}
  fruit: {type: capsule, color: [brown, red-brown], posture: erect, parts: 3, details: beaked}
  bark: {type: peeling}
species:
  - id: 533
    latin: Hypericum crux-andreae
    name: St. Peter's-wort
    other_names: [St. Peterswort]
    synonyms: [Hypericum stans, Ascyrum stans]
    states: AL AR DC DE FL GA KY LA MD MS NC NJ NY OK PA SC TN TX VA
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [1, 4.5], spread: 0.5, stems: 2, density: sparse}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.5, 1.5], outline: [oblong, elliptic], ratio: 2.1, tip: [round, acute], base: round, color: blue-green, underside: pale}
    flower: {size_in: 1.1, petals: 4}
    fruit: {size_in: 0.35, ratio: 1.6, details: bracts}
    bark: {color: red-brown, twig: red-brown}
    account:
      look_for: Four broad lemon yellow petals backed by two big and two small sepals, above paired, waxy, oblong leaves.
      description: A spare little shrub, often just one or two stems that fork near the top, standing among the grasses of damp pinelands. It holds its leaves through mild winters and sheds them in the North.
      size: Usually 1 to 3 ft tall, rarely 4½ ft, and quite narrow.
      leaves: Opposite, stalkless and untoothed, ½ to 1½ in long, thickish and angled upward, with a rounded base that may slightly clasp the stem.
      flowers: About 1 in across, with a tuft of stamens and 3 or 4 styles, a few at a time from June to October.
      fruit: An egg-shaped capsule ⅓ in long, shut between the two heart-shaped outer sepals.
      bark: Red-brown, shedding in thin strips near the base.
      twigs: Flattened, with two narrow wings.
      habitat: Wet savannas, flatwoods, seepage bogs and sandy ditches.
    similar:
      Hypericum hypericoides: Bushier, with narrower leaves that taper to the base and slim petals set in an X.
  - id: 534
    latin: Hypericum densiflorum
    name: Bushy St. John's-wort
    other_names: [Bushy St. Johnswort, Dense St. John's-wort]
    states: AL DC DE GA KY MD NC NJ NY PA SC TN VA WV
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [2, 10], spread: 0.8, density: dense}
    leaf: {arrangement: [opposite, whorled], persistence: deciduous, length_in: [0.75, 2], outline: [linear, oblanceolate, oblong], ratio: 6, tip: [acute, round], color: green, underside: [pale, green], autumn: yellow, details: [clustered, rolled]}
    flower: {size_in: 0.55, cluster: flat, count: 18}
    fruit: {size_in: 0.23, ratio: 2.4, cluster: flat}
    bark: {color: red-brown, inner: cinnamon, twig: tan}
    account:
      look_for: Broad, crowded heads of small golden flowers topping a narrow-leaved, coppery-stemmed bush in wet ground.
      description: One of the taller St. John's-worts, bare below and densely twiggy above. It forms extensive thickets in Allegheny mountain wetlands such as Canaan Valley and along streams in the New Jersey Pine Barrens.
      size: Usually 2 to 6 ft tall, occasionally 10 ft.
      leaves: Opposite, ¾ to 2 in long and about ¼ in wide, with smooth, slightly rolled edges. Tufts of smaller leaves fill the angles.
      flowers: About ½ in wide, with 5 petals and a puff of stamens, dozens together from June to September.
      fruit: A slim, three-pointed capsule no more than ¼ in long, in flat brown clusters all winter.
      bark: Smooth and coppery under thin, loosening flakes.
      twigs: Slender, steeply ascending and slightly two-edged.
      habitat: Bogs, wet meadows, rocky riverbanks and low pinelands on acid soil.
    similar:
      Hypericum prolificum: Has wider leaves and fewer, larger flowers, with capsules about ½ in long.
  - id: 535
    latin: Hypericum fasciculatum
    name: Peelbark St. John's-wort
    other_names: [Sandweed, Peelbark St. Johnswort, Marsh St. John's-wort]
    states: AL FL GA LA MS NC SC
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [2, 7], spread: 0.7, stems: 1, bare_trunk: 0.35}
    leaf: {type: [heath, simple], arrangement: [opposite, whorled], persistence: evergreen, length_in: [0.3, 0.8], outline: linear, ratio: 14, tip: acute, color: green, underside: green, details: [clustered, rolled]}
    flower: {size_in: 0.6, cluster: axil, count: 4}
    fruit: {size_in: 0.22, ratio: 2.3, cluster: axil}
    bark: {color: cinnamon, inner: tan, twig: red-brown}
    account:
      look_for: A needle-leaved shrub like a miniature tree, with spongy, peeling bark and yellow flowers, standing in shallow water.
      description: Bands of this feathery evergreen mark the rims of seasonal ponds all over Florida. It endures months of flooding followed by drought, and sometimes props itself up with roots from the lower stem.
      size: Generally 2 to 5 ft tall, up to 7 ft, on a single trunk.
      leaves: Opposite needles about ½ to ¾ in long, grooved beneath, with bundles of others almost as long packed at each joint.
      flowers: A little over ½ in wide, with 5 lopsided petals set like a pinwheel, chiefly from April to September.
      fruit: A narrowly conical, three-lobed capsule under ¼ in long.
      bark: Soft and corky, separating into many tissue-thin reddish or buff sheets.
      twigs: Fine and two-edged at first, soon flaking.
      habitat: Depression marshes, cypress pond margins, wet prairies and ditches.
    similar:
      Ceratiola ericoides: Grows on the driest sand, with no showy flowers and tiny yellowish berries.
      Hypericum densiflorum: Leaves are flat blades up to 2 in long.
  - id: 536
    latin: Hypericum frondosum
    name: Golden St. John's-wort
    other_names: [Cedarglade St. Johnswort]
    synonyms: [Hypericum aureum]
    states: AL FL GA KY LA MS NC SC TN TX
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [2, 10], spread: 1.1}
    leaf: {persistence: [deciduous, evergreen], length_in: [1, 2.5], outline: [oblong, elliptic, lance], ratio: 3, tip: [round, acute], stalk: 0.03, color: blue-green, underside: pale}
    flower: {size_in: 1.5}
    fruit: {color: [red-brown, brown], size_in: 0.55, ratio: 1.7, details: [beaked, calyx]}
    bark: {color: red-brown, twig: tan}
    account:
      look_for: Large single golden flowers, each nearly filled by a pompom of stamens, on a rounded blue-green bush.
      description: The showiest native St. John's-wort is most at home in the cedar glades of middle Tennessee, rooted in cracks in the limestone. It is widely grown in gardens and occasionally escapes north of its range.
      size: Usually 2 to 4 ft tall and equally wide, but at times up to 10 ft.
      leaves: Opposite, oblong and smooth-edged, 1 to 2½ in long, with a waxy finish and a tiny point. Some persist through southern winters.
      flowers: From 1 to nearly 2 in across, with 5 down-turned petals and hundreds of stamens, alone or in threes from late May to July.
      fruit: A plump, pointed, reddish cone about ½ in long, surrounded by leaflike sepals.
      bark: Reddish to purplish brown, curling off in papery flakes.
      twigs: Light brown, with two raised lines.
      habitat: Limestone glades, barrens, river bluffs and dry, rocky cedar woods.
    similar:
      Hypericum prolificum: Flowers are 1 in wide or less and come in clusters, over narrower, greener leaves.
  - id: 537
    latin: Hypericum hypericoides
    name: St. Andrew's cross
    synonyms: [Ascyrum hypericoides, Hypericum stragulum]
    states: AL AR DC DE FL GA IL IN KS KY LA MA MD MO MS NC NJ NY OH OK PA SC TN TX VA WV
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [0.3, 4], spread: 1.2}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.3, 1.2], outline: [oblanceolate, oblong, linear], ratio: 4, tip: round, color: light, underside: [green, pale]}
    flower: {type: star, size_in: 0.7, petals: 4}
    fruit: {size_in: 0.3, ratio: 1.9, parts: 2, details: bracts}
    bark: {color: red-brown, twig: red-brown}
    account:
      look_for: Four narrow, pale yellow petals arranged in a flattened X, on a small, wiry shrub with little paired leaves.
      description: The flower copies the diagonal cross on the flag of Scotland. Coastal Plain plants stand erect on a single stem, while the inland and northern form, often treated as its own species, sprawls in low mats along trail banks.
      size: Mats are 4 to 12 in tall; upright plants reach 4 ft.
      leaves: Opposite, blunt and untoothed, mostly ½ to 1 in long and narrowed at the base. Held to the light they show tiny clear dots.
      flowers: About ¾ in across, solitary at the ends of short branches and lasting a day each, from May to September.
      fruit: A flattened capsule about ⅓ in long, sandwiched between two oval sepals like a clam in its shell.
      bark: Reddish brown and shreddy on the lower stem.
      twigs: Thin and two-winged, with small leaf tufts at the joints.
      habitat: Dry, sandy or rocky open woods, hammocks and roadsides.
    similar:
      Hypericum crux-andreae: Leaves are broader and round-based, and the larger flowers have wide petals.
      Hypericum prolificum: Flowers have five petals and a dense ball of stamens.
  - id: 538
    latin: Hypericum kalmianum
    name: Kalm's St. John's-wort
    other_names: [Kalm's St. Johnswort]
    states: IL IN MI NY OH WI
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [1, 3], spread: 1.1, density: dense}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.75, 1.75], outline: [linear, oblong, oblanceolate], ratio: 5.5, tip: [round, acute], color: blue-green, underside: pale, details: [rolled, clustered]}
    flower: {size_in: 1.1, cluster: flat, count: 5}
    fruit: {size_in: 0.35, ratio: 2, cluster: flat, count: 5, parts: 5}
    bark: {color: brown, inner: tan, twig: tan}
    account:
      look_for: A low, narrow-leaved, bluish shrub of Great Lakes shores, with golden flowers and five-beaked capsules.
      description: Almost the whole natural range of this neat little bush lies within the Great Lakes basin. It honors Pehr Kalm, a student of Linnaeus, and often grows beside shrubby cinquefoil, which has flowers of the same size and color.
      size: Usually 1 to 2 ft tall, at most 3 ft.
      leaves: Opposite and stalkless, ¾ to 1¾ in long, with smooth, turned-under edges and a whitish lower surface.
      flowers: About 1 in wide, with 5 petals and a brush of stamens, in small groups at the branch tips only, in July and August.
      fruit: A narrowly oval capsule about ⅓ in long, normally divided into five chambers.
      bark: Brown, with a pale, papery outer layer that peels.
      twigs: Four-angled below and flattened toward the tip.
      habitat: Damp hollows between dunes, limestone pavements, fens and moist sand prairies.
    similar:
      Hypericum prolificum: Taller, with flowers also down the stem and three-parted capsules.
      Dasiphora fruticosa: Leaves are alternate and divided into small, silky leaflets.
  - id: 539
    latin: Hypericum prolificum
    name: Shrubby St. John's-wort
    other_names: [Shrubby St. Johnswort]
    synonyms: [Hypericum spathulatum]
    states: AL AR DC FL GA IA IL IN KY LA MD MI MN MO MS NC NJ NY OH OK PA SC TN TX VA WI WV
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [1.5, 6], spread: 1}
    leaf: {persistence: [deciduous, evergreen], length_in: [1, 3], outline: [oblong, oblanceolate, elliptic, lance], ratio: 4.3, tip: [round, acute], stalk: 0.05, color: green, underside: pale, autumn: yellow, details: clustered}
    flower: {size_in: 0.85, cluster: axil, count: 5}
    fruit: {size_in: 0.45, ratio: 2.5, cluster: axil, count: 4}
    bark: {color: gray-brown, inner: orange, twig: tan}
    account:
      look_for: Bright yellow flowers with a dense ball of stamens, on a bush with narrow paired leaves and two-edged twigs.
      description: The most widespread of the five-petaled shrubby species, tolerant of both dry rock and damp ground. Its flowers offer no nectar, but bumblebees scramble through them for pollen. Deer and cattle avoid it, so it increases in old pastures.
      size: Commonly 1½ to 4 ft tall, sometimes 6 ft.
      leaves: Opposite, untoothed and 1 to 3 in long, slightly shiny and pricked with translucent dots, usually with a tuft of small leaves at the base.
      flowers: Up to 1 in across, in groups of 3 to 7 at the tips and upper joints from June to September.
      fruit: A pointed capsule nearly ½ in long that splits in three and stays until spring.
      bark: Gray-brown, peeling to reveal pale orange.
      twigs: Light brown and stiff, with a sharp ridge on each side.
      habitat: Glades, rocky slopes, gravelly stream banks, old fields and open woods.
    similar:
      Hypericum densiflorum: Many half-inch flowers are packed into flat heads.
      Hypericum frondosum: Bluer, broader leaves set off larger, mostly solitary flowers.
