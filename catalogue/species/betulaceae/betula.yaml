shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, veins: straight, autumn: yellow}
  flower: {color: [yellow, brown, green], type: catkin, posture: hanging}
  fruit: {type: conelet, also: winged, color: [brown, green]}
species:
  - id: 130
    latin: Betula alleghaniensis
    name: Yellow birch
    other_names: [Golden birch, Swamp birch]
    synonyms: [Betula lutea]
    states: CT GA IA IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [50, 100], spread: 0.7}
    leaf: {length_in: [2.5, 5], outline: [ovate, elliptic], ratio: 1.8, margin: [double, fine], tip: [taper, acute], base: round, stalk: 0.16, color: green, underside: [green, hairy], scent: faint}
    flower: {size_in: 3.5}
    fruit: {size_in: 1.1, ratio: 1.6, posture: erect, details: hairy}
    bark: {type: peeling, color: yellow, inner: tan, twig: brown, relief: fine, details: curls}
    account:
      look_for: Shiny bronze or silvery gold bark that frays into thin, tight curls.
      description: The largest and longest-lived of the eastern birches, a partner of sugar maple, beech and hemlock in the northern forest. Its seedlings often start on mossy logs and stumps, and when these rot away the grown tree is left standing on stilts.
      size: Usually 50 to 75 ft tall, occasionally 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate, or paired on short spurs, oval and 2½ to 5 in long, with a rounded base, many straight side veins and sharp teeth of two sizes. They turn clear yellow.
      flowers: Purplish yellow male catkins 3 to 4 in long droop from the twig ends in April and May; the green female ones stand behind them.
      fruit: A stout, upright, egg-shaped cone about 1 in long. Its hairy scales loosen slowly, scattering winged seeds across the snow.
      bark: Lustrous and ribboned on young and middle-aged trees. Very old trunks break into rough gray plates, so check the upper limbs.
      twigs: Slender, greenish brown and a little hairy, smelling mildly of wintergreen when scratched.
      habitat: Cool, moist slopes, ravines and swamp edges; mostly above 3,000 ft in the southern Appalachians.
    similar:
      Betula lenta: Bark is dark and tight, and the twigs smell much more strongly of wintergreen.
      Betula papyrifera: Bark is chalky white and peels in broad sheets; the twigs have no scent.
      Betula nigra: Bark is pinkish and coarsely ragged, and the leaves have a wedge-shaped base.
  - id: 131
    latin: Betula cordifolia
    name: Mountain paper birch
    other_names: [Heartleaf birch, Heart-leaved paper birch, Mountain white birch]
    synonyms: [Betula papyrifera var. cordifolia]
    states: CT MA ME MI MN NC NH NY PA TN VA VT WI WV
    frequency: occasional
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 70], spread: 0.6}
    leaf: {length_in: [2.5, 4.5], outline: [ovate, heart], ratio: 1.4, margin: double, tip: [taper, acute], base: heart, stalk: 0.25, color: green, underside: [green, hairy]}
    flower: {size_in: 3}
    fruit: {size_in: 1.6, ratio: 3.8, posture: hanging}
    bark: {type: peeling, color: white, inner: cinnamon, twig: dark-brown, details: curls}
    account:
      look_for: A white birch of high, cold forests, with pink-tinged peeling bark and leaves notched like a heart at the base.
      description: Hikers climbing the northeastern mountains pass from paper birch into this close relative at about the level where spruce and fir take over. It fills the gaps left by windthrow and landslides. A few outlying stands survive on the highest southern Appalachian peaks.
      size: Mostly 30 to 70 ft tall, dwindling to a contorted shrub of 10 ft or so near treeline.
      leaves: Alternate, egg-shaped, double-toothed and 2½ to 4½ in long, with 9 to 12 pairs of side veins and a sprinkling of minute resin dots. In late September they turn yellow against the dark conifers.
      flowers: Brownish male catkins 2 to 4 in long, opening in May or early June.
      fruit: A drooping cylinder 1 to 2 in long that crumbles into winged seeds in autumn.
      bark: White with a pink or bronze cast, coppery where thin sheets have come away.
      twigs: Dark brown, nearly hairless and often warty, without scent.
      habitat: Rocky mountain slopes, and cool shores along Lake Superior and the Maine coast.
    similar:
      Betula papyrifera: Leaves are rounded or wedge-shaped at the base, with nine or fewer pairs of veins.
      Betula alleghaniensis: Bark is golden and finely curled, and the twigs smell of wintergreen.
  - id: 132
    latin: Betula glandulosa
    name: Resin birch
    other_names: [Dwarf birch, Bog birch, Glandular birch, Scrub birch]
    states: CA CO ID ME MT NH NM NY OR SD UT WA WY
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [1, 10], spread: 1.3, stems: 10}
    leaf: {length_in: [0.2, 1.2], outline: [round, obovate], ratio: 1.1, margin: [scalloped, toothed], tip: round, base: round, veins: looping, stalk: 0.2, color: dark, underside: green, autumn: red, details: glossy}
    flower: {size_in: 0.7}
    fruit: {size_in: 0.7, ratio: 2.6, posture: erect}
    bark: {type: smooth, color: dark-brown, twig: gray-brown}
    account:
      look_for: A low shrub with round, scalloped leaves the size of a dime, on twigs rough with resin warts.
      description: An arctic birch that follows the western mountains south and reappears on a few alpine summits in the Northeast. It mingles with low willows and is easily overlooked until September, when it turns wet meadows copper and scarlet.
      size: From 1 ft tall on windswept ground to as much as 10 ft in shelter.
      leaves: Alternate, thick and shiny, ¼ to 1¼ in long, with about three pairs of side veins. The green underside is dotted with sticky glands.
      flowers: Stubby yellowish catkins under 1 in long appear with the leaves soon after snowmelt.
      fruit: An upright cone ½ to 1 in long, shedding nutlets with very narrow wings in late summer.
      bark: Dark brown, tight and smooth, never papery.
      twigs: Wiry and nearly hairless, crusted with large, pale, gummy glands.
      habitat: Fens, streamsides, wet subalpine meadows and tundra, to above 11,000 ft in Colorado.
    similar:
      Betula pumila: Leaves are larger and paler beneath, and the downy twigs have only scattered small glands.
      Betula occidentalis: Much taller, with pointed, sharply toothed leaves.
  - id: 133
    latin: Betula lenta
    name: Sweet birch
    other_names: [Black birch, Cherry birch]
    states: AL CT DE GA KY MA MD ME MS NC NH NJ NY OH PA RI SC TN VA VT WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [40, 80], spread: 0.65}
    leaf: {length_in: [2, 5], outline: [ovate, oblong], ratio: 1.75, margin: [fine, double], tip: [taper, acute], base: heart, stalk: 0.18, color: dark, underside: [green, hairy], scent: faint, details: glossy}
    flower: {size_in: 3.5, details: bare-twig}
    fruit: {size_in: 1.1, ratio: 2.1, posture: erect}
    bark: {type: lenticelled, color: dark-gray, twig: red-brown}
    account:
      look_for: Dark, cherry-like bark that does not peel, and twigs that smell strongly of wintergreen when scratched.
      description: An Appalachian birch that few beginners recognize as one, since it has no papery bark. It seeds quickly into openings and has spread where chestnut, oak and hemlock have died. In October it is among the purest golds in the woods. Many trunks carry sunken, target-shaped cankers.
      size: Commonly 40 to 60 ft tall, up to 80 ft in coves, with a trunk 1 to 2 ft thick.
      leaves: Alternate, often in twos on older spurs, egg-shaped and 2 to 5 in long. They have a slightly heart-shaped base, fine sharp teeth and silky hairs along the veins beneath.
      flowers: Male catkins wait out the winter at the twig tips, then lengthen to 3 or 4 in and turn golden in April or May.
      fruit: An erect, oblong cone ¾ to 1½ in long with hairless scales, ripe in early fall.
      bark: Glossy red-brown to nearly black, lined with thin horizontal pores; on old trees it splits into thick, irregular gray plates.
      twigs: Shiny, hairless and red-brown, with sharp buds that angle outward.
      habitat: Moist, acid slopes and ravines, as well as boulder fields and rocky ridges.
    similar:
      Betula alleghaniensis: Bark is bronze and peels in curls, and the cone scales are hairy.
      Prunus serotina: Leaves are narrower with incurved teeth, and scratched twigs smell rank, like bitter almond.
  - id: 134
    latin: Betula nigra
    name: River birch
    other_names: [Red birch, Water birch]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD MN MO MS NC NH NJ NY OH OK PA SC TN TX VA WI WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [40, 100], spread: 0.7, stems: 3, details: drooping}
    leaf: {length_in: [1.5, 4], outline: [diamond, ovate, triangle], ratio: 1.4, margin: [double, coarse], tip: [acute, taper], base: wedge, stalk: 0.2, color: green, underside: [pale, hairy]}
    flower: {size_in: 2.5, details: bare-twig}
    fruit: {size_in: 1.2, ratio: 2.5, posture: erect, details: hairy}
    bark: {type: peeling, color: tan, inner: cinnamon, twig: red-brown, relief: coarse, details: curls}
    account:
      look_for: Ragged, papery bark in layers of salmon, cream and cinnamon, on a tree leaning over a river.
      description: The only birch of the southern lowlands, and the only native one to ripen its seed in spring, just as falling floodwater uncovers fresh mud. The trunk often forks low into several arching limbs. It stands heat well and is widely planted in yards and parking lots, usually in clumps of three.
      size: Most are 40 to 70 ft tall, a few 100 ft, with trunks 1 to 3 ft thick.
      leaves: Alternate, roughly diamond-shaped and 1½ to 4 in long, deeply double-toothed above a broad, untoothed wedge at the base. They are whitish beneath, with downy veins and stalks, and turn dull yellow.
      flowers: Reddish brown male catkins 2 to 3 in long swing in twos and threes in March and April.
      fruit: An upright, downy cone 1 to 1½ in long that breaks up in May or June.
      bark: Shaggy with pinkish curls on young trunks and upper limbs, thickening to dark gray scales at the base of old trees.
      twigs: Very slender, drooping and red-brown, with no wintergreen smell.
      habitat: Riverbanks, sandbars, floodplains and swamp margins, chiefly on acid soil.
    similar:
      Betula alleghaniensis: Bark curls are fine and golden, and the leaves are rounded at the base.
      Betula papyrifera: Bark is white, the leaves are green beneath, and the cones hang.
  - id: 135
    latin: Betula occidentalis
    name: Water birch
    other_names: [Western river birch, Red birch, Spring birch]
    synonyms: [Betula fontinalis]
    states: AZ CA CO ID MT ND NE NM NV OR SD UT WA WY
    frequency: common
    plant: {habit: [tree, shrub], form: vase, height_ft: [10, 40], spread: 0.85, stems: 6, details: drooping}
    leaf: {length_in: [0.75, 2.75], outline: [ovate, round, diamond], ratio: 1.25, margin: [double, toothed], tip: [acute, round], base: round, stalk: 0.3, color: green, underside: green}
    flower: {size_in: 2}
    fruit: {size_in: 1.1, ratio: 3, posture: hanging}
    bark: {type: lenticelled, color: red-brown, twig: red-brown}
    account:
      look_for: A streamside clump of glossy, copper-brown stems marked with pale horizontal dashes.
      description: The common birch of the Rockies and Great Basin grows as a fountain of slim trunks whose fine branches droop at the tips. In dry country its thickets trace the course of creeks far down into the sagebrush, giving cover to songbirds and shade to trout. It sprouts again quickly after floods or cutting by beavers.
      size: Usually 10 to 25 ft tall, sometimes 40 ft, with stems seldom more than 8 in thick.
      leaves: Alternate, broadly egg-shaped and ¾ to 2¾ in long, with sharp, uneven teeth and only two to six pairs of side veins. They are sticky when young and canary yellow in fall.
      flowers: Yellow-brown male catkins about 2 in long open as the buds break, from April to June.
      fruit: A soft, hanging or spreading cone about 1 in long that falls apart into broad-winged seeds.
      bark: Dark reddish bronze to nearly black and polished, like that of a cherry, and not peeling.
      twigs: Thin and flexible, roughened by reddish resin glands.
      habitat: Banks of mountain and foothill streams, springs and moist canyon floors, up to about 9,000 ft.
    similar:
      Alnus incana: Bark is dull gray, the leaves are larger, and the woody cones stay whole.
      Betula glandulosa: A low shrub with round, bluntly scalloped leaves.
      Betula papyrifera: Mature bark is white and peeling, and the leaves are 2 to 4 in long.
  - id: 136
    latin: Betula papyrifera
    name: Paper birch
    other_names: [White birch, Canoe birch]
    states: CO CT IA ID IL IN MA MD ME MI MN MT ND NE NH NJ NY OH OR PA RI SD VT WA WI WV WY
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [40, 100], spread: 0.5}
    leaf: {length_in: [2, 5], outline: [ovate, triangle], ratio: 1.45, margin: [double, toothed], tip: [acute, taper], base: round, stalk: 0.28, color: green, underside: [green, hairy]}
    flower: {size_in: 3.5}
    fruit: {size_in: 1.5, ratio: 4, posture: hanging}
    bark: {type: peeling, color: white, inner: orange, twig: red-brown, details: [curls, scars]}
    account:
      look_for: Chalk-white bark that peels in papery sheets, showing pale orange underneath.
      description: The emblem of the North Woods, whose waterproof bark covered the canoes and lodges of Native peoples. It springs up in bright groves after fire or logging and is usually overtopped within a century. Bark stripped from a living tree never grows back white, but leaves a black band for life.
      size: Usually 40 to 70 ft tall, at times 100 ft, with one or a few trunks 1 to 2 ft thick.
      leaves: Alternate, egg-shaped and 2 to 5 in long, double-toothed except near the rounded base, with nine or fewer pairs of side veins. Fall color is bright yellow.
      flowers: Tan male catkins, in twos and threes at the twig ends, reach 3 to 4 in during April and May.
      fruit: A slim, dangling cone 1 to 2 in long that disintegrates into two-winged seeds and scales shaped like bird tracks.
      bark: Creamy white with fine dark horizontal lines, blackening at the foot of old trees. Saplings are red-brown.
      twigs: Dull red-brown and slightly hairy, with gummy buds and no scent.
      habitat: Burns, clearings, lakeshores and cool slopes; in the Plains, only in sheltered ravines.
    similar:
      Betula populifolia: Bark is tight, with black triangles under the branches, and the leaves have long tails.
      Populus tremuloides: Bark is greenish white and never peels, and the round leaves flutter on flat stalks.
      Betula cordifolia: Leaves have a heart-shaped base and 9 to 12 pairs of veins.
  - id: 137
    latin: Betula populifolia
    name: Gray birch
    other_names: [Old-field birch, Wire birch, Poplar birch]
    states: CT DE IL IN MA MD ME NH NJ NY OH PA RI VA VT WV
    frequency: common
    plant: {habit: [tree, shrub], form: columnar, height_ft: [20, 40], spread: 0.5, stems: 3, density: sparse}
    leaf: {length_in: [2, 3.5], outline: triangle, ratio: 1.45, margin: [double, coarse], tip: taper, base: flat, stalk: 0.35, color: green, underside: green, details: glossy}
    flower: {size_in: 3}
    fruit: {size_in: 0.9, ratio: 3.2}
    bark: {type: lenticelled, color: white, twig: red-brown, details: scars}
    account:
      look_for: Triangular leaves drawn out to a long tail, and tight, dingy white bark with a black chevron below each branch.
      description: A small, short-lived pioneer of worn-out land in the Northeast, nearly always growing as a clump of leaning trunks with twiggy branches almost to the ground. Ice and wet snow bend the limber stems into arches, and many never straighten. It dies out as soon as taller trees shade it.
      size: Only 20 to 30 ft tall as a rule, rarely 40 ft, with trunks under 1 ft thick.
      leaves: Alternate, 2 to 3½ in long, shiny and hairless, with a nearly straight base and doubly toothed sides. They tremble on slender stalks and turn pale yellow.
      flowers: The yellowish male catkin, about 3 in long in April or May, usually hangs alone at the twig tip.
      fruit: A spreading or nodding cone about 1 in long, shedding minute winged seeds from fall into winter.
      bark: Chalky grayish white and scarcely peeling; dark brown on stems thinner than a wrist.
      twigs: Wiry, orange-brown to gray, and sandpapery with warty glands.
      habitat: Abandoned fields, gravel pits, burns, mine spoil and bog edges, on poor soil either wet or dry.
    similar:
      Betula papyrifera: Bark peels freely, and the leaves are oval with a short point.
      Populus tremuloides: Leaves are nearly round, with small blunt teeth and flattened stalks.
  - id: 138
    latin: Betula pumila
    name: Bog birch
    other_names: [Swamp birch, Dwarf birch, Low birch]
    synonyms: [Betula glandulifera]
    states: CA CT IA ID IL IN MA ME MI MN MT ND NH NJ NY OH OR SD VT WA WI
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [3, 13], spread: 0.9, stems: 9}
    leaf: {length_in: [0.8, 2], outline: [obovate, round, elliptic], ratio: 1.35, margin: [scalloped, coarse], tip: [round, acute], base: wedge, stalk: 0.16, color: green, underside: [pale, hairy, green], autumn: orange}
    flower: {size_in: 0.8}
    fruit: {size_in: 0.6, ratio: 2.6, posture: erect}
    bark: {type: lenticelled, color: dark-brown, twig: red-brown}
    account:
      look_for: A head-high wetland shrub with small, fan-shaped leaves edged in big blunt teeth, and short upright cones.
      description: This shrubby birch forms wide, twiggy colonies among sedges and tamaracks around the Great Lakes, and is local farther east and west. In spite of its name it prefers mineral-rich fens to acid bogs. It crosses with paper and yellow birch to make taller hybrids.
      size: Usually 3 to 9 ft tall, occasionally 13 ft, with many finger-thick stems.
      leaves: Alternate, firm and ¾ to 2 in long, broadest near the rounded or bluntly pointed tip. The pale underside shows a fine net of veins and is often downy.
      flowers: Brownish catkins less than 1 in long open in May along with the leaves.
      fruit: An erect cylinder ⅓ to ¾ in long, packed with narrow-winged nutlets by late summer.
      bark: Dark red-brown and close, flecked with light pores.
      twigs: Finely hairy, sometimes with a scattering of small yellow glands.
      habitat: Limy fens, sedge meadows, conifer swamps and peaty lakeshores.
    similar:
      Betula glandulosa: Twigs are thickly crusted with resin warts, and the leaves are mostly under 1 in long.
      Myrica gale: Leaves are narrower, fragrant and toothed only near the tip.
  - id: 139
    latin: Betula uber
    name: Virginia roundleaf birch
    other_names: [Ashe's birch]
    synonyms: [Betula lenta var. uber]
    states: VA
    frequency: scarce
    rare: true
    plant: {habit: tree, form: oval, height_ft: [15, 60], spread: 0.5}
    leaf: {length_in: [0.8, 2.5], outline: [round, ovate, elliptic], ratio: 1.1, margin: [toothed, double], tip: round, base: heart, stalk: 0.3, color: dark, underside: green, scent: faint}
    flower: {size_in: 2}
    fruit: {size_in: 0.7, ratio: 1.6, posture: erect}
    bark: {type: lenticelled, color: dark-brown, twig: red-brown}
    account:
      look_for: A dark-barked, wintergreen-scented birch with small, almost circular leaves.
      description: Found in 1914, lost for sixty years and rediscovered in 1975 along one creek in Smyth County, this was the first tree protected by the Endangered Species Act. Nearly all living examples were planted. Many botanists regard it as an unusual leaf form of sweet birch.
      size: A slender tree 15 to 45 ft tall, rarely 60 ft.
      leaves: Alternate and ¾ to 2½ in long, blunt at the tip and heart-shaped at the base, with irregular teeth and no more than six pairs of side veins.
      flowers: Drooping yellow-brown male catkins shed pollen in late April and early May.
      fruit: A compact, upright cone about ¾ in long, with smooth scales and tiny winged seeds.
      bark: Blackish brown and tight, with thin crosswise pores.
      twigs: Hairless, dark reddish and aromatic.
      habitat: A narrow strip of second-growth floodplain forest in the mountains of southwestern Virginia.
    similar:
      Betula lenta: Leaves are twice as long and pointed, with nine or more pairs of veins.
