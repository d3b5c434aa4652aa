shared:
  leaf: {arrangement: alternate, persistence: deciduous}
  flower: {color: [yellow-green, white, green]}
  fruit: {type: berry, also: dry, color: [white, cream, tan, green], cluster: panicle}
species:
  - id: 26
    latin: Toxicodendron diversilobum
    name: Pacific poison oak
    other_names: [Poison oak, Western poison oak]
    synonyms: [Rhus diversiloba]
    states: CA NV OR WA
    frequency: common
    caution:
      touch: Oil in every part, bare winter stems included, causes a blistering rash. Wash skin, clothes and pets promptly after contact, and never burn it.
      poison: The berries and leaves are poisonous, and the smoke injures the lungs.
    plant: {habit: shrub, form: thicket, height_ft: [2, 13], spread: 1.3}
    leaf: {type: [trifoliate, pinnate, pinnate-lobed], length_in: [2, 7], leaflets: [3, 5], leaflet_in: 2.2, outline: [ovate, obovate, round], ratio: 1.35, margin: [scalloped, wavy, entire, coarse], tip: [round, acute], base: round, lobes: [3, 7], lobe_tip: round, sinus: 0.25, color: green, underside: [green, hairy], autumn: red, details: [glossy, lobed]}
    fruit: {size_in: 0.22, posture: hanging, details: ribbed}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Three shiny leaflets with rounded, oaklike lobes, the middle one on its own stalk.
      description: The plant that every West Coast walker must know. It forms dense thickets in sun, scattered knee-high shoots in shade, and vines that climb oaks and redwoods by clinging roots. Leaf size and shape change from one patch to the next.
      size: As a shrub 2 to 13 ft tall; as a vine it climbs 50 ft or more.
      leaves: Alternate, 2 to 7 in long, with 3 or rarely 5 leaflets that may be lobed, wavy or smooth-edged. They open bronze and often redden by July.
      flowers: Small greenish white stars in loose, drooping sprays from March to June.
      fruit: Creamy, finely lined and under ¼ in wide, with a papery skin when dry.
      bark: Smooth and gray-brown, with black marks where sap has dried.
      twigs: Thornless and upswept, with many stubby side shoots that give it away in winter.
      habitat: Oak woodland, chaparral, stream banks and trailsides below about 5,000 ft.
    similar:
      Rhus trilobata: The middle leaflet has no stalk, and the fruit is red and hairy.
      Toxicodendron rydbergii: Also causes a rash; its leaflets are sharply pointed, and it grows east of the Cascades.
      Rubus leucodermis: Has prickly canes and sharply toothed leaflets that are white beneath.
  - id: 27
    latin: Toxicodendron pubescens
    name: Atlantic poison oak
    other_names: [Eastern poison oak, Poison oak]
    synonyms: [Rhus toxicodendron, Toxicodendron toxicarium, Toxicodendron quercifolium]
    states: AL AR DC DE FL GA KS LA MD MO MS NC NJ OK SC TN TX VA WV
    frequency: occasional
    caution:
      touch: Brushing any part in any season can raise an itching, blistering rash. Wash with soap and water as soon as possible.
      poison: All parts are poisonous to people, as is the smoke from burning plants.
    plant: {habit: shrub, form: upright, height_ft: [1, 4], spread: 0.9, stems: 4, density: sparse}
    leaf: {type: [trifoliate, pinnate, pinnate-lobed], length_in: [4, 10], leaflets: [3, 3], leaflet_in: 2.8, outline: [ovate, diamond, elliptic, obovate], ratio: 1.4, margin: [scalloped, coarse, wavy], tip: [round, acute], base: wedge, lobes: [3, 7], lobe_tip: round, sinus: 0.32, color: green, underside: hairy, autumn: orange, details: lobed}
    fruit: {color: [cream, tan, white, green], size_in: 0.22, details: hairy}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: A knee-high shrub of dry sand with three velvety, blunt-lobed leaflets like little white oak leaves.
      description: Unlike poison ivy, this plant never climbs and has no hairy aerial roots. Slender stems rise here and there from underground runners, and are easily overlooked among oak seedlings and wiregrass.
      size: Usually 1 to 2 ft tall, seldom more than 4 ft.
      leaves: Alternate, 4 to 10 in long with the stalk, bunched near the stem tip. The three thickish leaflets are dull or shiny above and softly hairy below, the middle one long-stalked.
      flowers: Yellowish green, in short sprays beneath the leaves in April and May.
      fruit: Tan to ivory and nearly ¼ in wide, usually downy while young.
      bark: Thin and dull gray-brown on pencil-thick stems.
      twigs: Tan and velvety, with fuzzy buds that lack scales.
      habitat: Longleaf pine sandhills, scrub oak barrens and dry rocky woods.
    similar:
      Toxicodendron radicans: Also causes a rash; its leaflets are thinner and pointed, and it often climbs.
      Rhus aromatica: All three leaflets are stalkless, and the fruit is red.
  - id: 28
    latin: Toxicodendron radicans
    name: Eastern poison ivy
    other_names: [Poison ivy]
    synonyms: [Rhus radicans]
    states: AL AR AZ CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV
    frequency: common
    caution:
      touch: Leaves, stems, roots and even dead vines cause a blistering rash. The oil lingers on clothes, tools and fur, so wash promptly with soap and water.
      poison: The berries and foliage are poisonous to people, and the smoke is dangerous to breathe.
    plant: {habit: shrub, form: thicket, height_ft: [1, 10], spread: 1.5}
    leaf: {type: [trifoliate, pinnate], length_in: [4, 14], leaflets: [3, 3], leaflet_in: 3.5, outline: [ovate, elliptic], ratio: 1.6, margin: [coarse, entire, wavy, toothed], tip: [taper, acute], base: round, color: green, underside: [green, hairy], autumn: red, details: [glossy, red-stalk, thumbed]}
    fruit: {size_in: 0.18, posture: hanging}
    bark: {color: gray-brown, twig: gray-brown}
    account:
      look_for: Three pointed leaflets, the middle one on a long stalk and the side ones often notched like mittens.
      description: Poison ivy may be an ankle-high carpet, a freestanding bush or a thick, hairy vine. On trees and fence posts it holds out long level branches that are easily mistaken for the host's own. It never has thorns or fine, even teeth.
      size: From 1 to 10 ft tall when unsupported; vines climb 60 ft or more.
      leaves: Alternate, 4 to 14 in long with the stalk, shiny or dull, smooth-edged or with a few large teeth. They are reddish in spring and yellow to scarlet in fall.
      flowers: Greenish, five-petaled and about ⅛ in wide, in branching clusters under the leaves from May to July.
      fruit: Waxy, off-white and under ¼ in wide, hanging into winter, when woodpeckers and warblers take it.
      bark: Gray-brown, hidden on climbing stems by a shag of dark rootlets.
      twigs: Slender and speckled, with fingerlike, fuzzy tan buds.
      habitat: Wood edges, floodplains, dunes, stone walls, yards and trailsides.
    similar:
      Acer negundo: Seedlings have three similar leaflets, but the leaves are in opposite pairs on green twigs.
      Rhus aromatica: Its middle leaflet tapers to the base without a stalk, and its fruit is red and fuzzy.
      Ptelea trifoliata: A tall shrub with a nearly stalkless middle leaflet and flat, papery fruits.
  - id: 29
    latin: Toxicodendron rydbergii
    name: Western poison ivy
    other_names: [Poison ivy, Rydberg's poison ivy, Northern poison ivy]
    synonyms: [Rhus rydbergii, Rhus radicans var. rydbergii, Toxicodendron radicans var. rydbergii]
    states: AZ CO CT IA ID IL IN KS MA MD ME MI MN MT NC ND NE NH NM NV NY OH OK OR PA RI SD TX UT VA VT WA WI WV WY
    frequency: common
    caution:
      touch: The sap of leaves and leafless stalks alike causes a blistering rash. Wash skin and boots soon after walking through it.
      poison: Berries and leaves are poisonous, and burning the plant makes harmful smoke.
    plant: {habit: shrub, form: thicket, height_ft: [0.5, 10], spread: 1.8, density: sparse}
    leaf: {type: [trifoliate, pinnate], length_in: [5, 14], leaflets: [3, 3], leaflet_in: 3.5, outline: [ovate, round, diamond], ratio: 1.3, margin: [coarse, entire, wavy, toothed], tip: [acute, taper], base: round, color: green, underside: green, autumn: orange, details: [glossy, drooping, thumbed]}
    fruit: {color: [cream, white, yellow, green], size_in: 0.25, posture: erect, details: ribbed}
    bark: {color: gray, twig: tan}
    account:
      look_for: Low, unbranched stems topped by long-stalked leaves of three broad, slightly folded leaflets.
      description: The poison ivy of the West and the far North spreads underground into patches and does not climb or grow aerial roots. In winter a colony is a stand of short gray sticks bearing knots of pale berries.
      size: Commonly 6 in to 3 ft tall, on rare occasions as much as 10 ft.
      leaves: Alternate, 5 to 14 in long including the hairless stalk. The glossy leaflets droop, have a few irregular teeth or none, and turn gold to red.
      flowers: Greenish cream, in compact clusters close to the stem from April to August, latest in the North.
      fruit: Yellowish white, ¼ in wide and grooved like a tiny pumpkin, in tight upright bunches.
      bark: Gray and smooth, free of rootlets.
      twigs: Straight and tan, ending in a woolly brown bud.
      habitat: Canyon bottoms, talus, riverbanks, lakeshores, dunes and roadsides, to about 8,500 ft.
    similar:
      Toxicodendron radicans: Also causes a rash; it climbs by hairy roots, and its smaller berries hang in loose sprays.
      Rhus trilobata: A twiggy bush with inch-long, round-lobed leaflets and red fruit.
      Acer negundo: Young plants bear their three-part leaves in opposite pairs.
  - id: 30
    latin: Toxicodendron vernix
    name: Poison sumac
    other_names: [Poison elder, Poison dogwood, Thunderwood]
    synonyms: [Rhus vernix]
    states: AL CT DC DE FL GA IL IN KY LA MA MD ME MI MN MS NC NH NJ NY OH PA RI SC TN TX VA VT WI WV
    frequency: occasional
    caution:
      touch: Any part causes a severe, blistering rash all year round. Do not grab its stems for balance in a swamp, and wash at once after contact.
      poison: The fruit, leaves and smoke are all poisonous.
    plant: {habit: [shrub, tree], form: open, height_ft: [6, 30], spread: 0.8, stems: 3, density: sparse}
    leaf: {type: pinnate, length_in: [7, 15], leaflets: [7, 13], leaflet_in: 3, outline: [elliptic, oblong, obovate], ratio: 2.2, margin: [entire, wavy], tip: [taper, acute], base: wedge, color: green, underside: [pale, green], autumn: orange, details: [red-stalk, glossy]}
    fruit: {color: [white, cream, gray, tan, green], size_in: 0.2, posture: hanging}
    bark: {type: lenticelled, color: light-gray, twig: tan}
    account:
      look_for: Smooth-edged leaflets angled upward along a red stalk, on a gray, sparsely branched shrub in wet ground.
      description: A lanky, handsome plant that few people meet unless they leave the boardwalk. Its brilliant early fall color tempts leaf collectors. The harmless sumacs differ in having dense clusters of red fruit and growing on dry land.
      size: From 6 to 25 ft tall, now and then near 30 ft, with trunks rarely over 5 in thick.
      leaves: Alternate, 7 to 15 in long, with 7 to 13 nearly hairless, abruptly pointed leaflets and no wings between them. They turn orange and scarlet.
      flowers: Yellow-green, in slender, arching sprays up to 8 in long from May to July.
      fruit: Glossy, ivory or grayish and about ⅕ in wide, dangling in loose strings long after the leaves drop.
      bark: Pale gray and smooth, with crosswise pores and black sap stains.
      twigs: Stout, hairless and tan, peppered with dark dots and marked by large shield-shaped leaf scars.
      habitat: Bogs, fens, seepage swamps and pocosins.
    similar:
      Rhus copallinum: Has wings along the leaf stalk and dark red fruit, and grows on dry soil.
      Fraxinus nigra: Leaves are opposite, with toothed leaflets.
      Rhus glabra: Has more leaflets, all toothed, and upright red fruit clusters.
