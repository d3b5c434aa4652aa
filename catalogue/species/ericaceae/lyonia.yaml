shared:
  leaf: {type: simple, arrangement: alternate, base: wedge, veins: looping, stalk: 0.08}
  flower: {type: urn, petals: 5, cluster: axil, posture: hanging}
  fruit: {type: capsule, color: brown, parts: 5, cluster: axil, details: ribbed}
species:
  - id: 298
    latin: Lyonia ferruginea
    name: Rusty lyonia
    other_names: [Rusty staggerbush, Tree lyonia, Crookedwood]
    states: FL GA SC
    frequency: common
    caution:
      poison: The foliage can poison livestock and people if swallowed.
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 25], spread: 0.7, stems: 3, details: crooked}
    leaf: {persistence: evergreen, length_in: [1, 3], outline: [elliptic, obovate, oblanceolate], ratio: 2.3, margin: [entire, wavy], tip: [acute, round], color: green, underside: [rusty, pale], details: rolled}
    flower: {color: white, size_in: 0.14}
    fruit: {size_in: 0.2, ratio: 1.3}
    bark: {type: scaly, color: red-brown, twig: cinnamon, relief: fine}
    account:
      look_for: Rust-colored new leaves and curled-under older ones, on snaking, crooked trunks in sandy scrub.
      description: The tallest lyonia becomes a small, leaning tree where fire stays away, with trunks that bend this way and that. Every young part is coated in tiny orange-brown scales, so spring growth can look dead from a distance.
      size: Usually 5 to 15 ft tall, and up to 25 ft in hammocks.
      leaves: Alternate, stiff and untoothed, 1 to 3 in long, with rolled, often wavy edges. They stay about the same size out to the branch tips.
      flowers: White globes ⅛ in wide, bunched on the previous year's wood from February to May.
      fruit: An egg-shaped capsule under ¼ in long, with five pale, thickened seams.
      bark: Reddish brown to gray, in long, narrow, scaly ridges.
      twigs: Scurfy and rusty at first, graying as the scales wear off.
      habitat: Oak and sand pine scrub, dry hammocks and old coastal dunes.
    similar:
      Lyonia fruticosa: Flat leaves become much smaller toward the tips of stiff, erect shoots.
      Quercus geminata: Its rolled leaves are gray-downy beneath, and it bears acorns.
  - id: 299
    latin: Lyonia fruticosa
    name: Coastal plain staggerbush
    other_names: [Poor-grub]
    states: FL GA SC
    frequency: common
    caution:
      poison: The leaves are considered toxic, as in other staggerbushes.
    plant: {habit: shrub, form: upright, height_ft: [3, 10], spread: 0.5, density: sparse}
    leaf: {persistence: evergreen, length_in: [0.5, 2.25], outline: [obovate, elliptic, oblanceolate], ratio: 1.9, margin: entire, tip: [acute, round], color: gray-green, underside: [rusty, pale]}
    flower: {color: white, size_in: 0.16}
    fruit: {size_in: 0.18, ratio: 1.3}
    bark: {color: gray-brown, twig: cinnamon}
    account:
      look_for: Rigid, upright shoots whose flat, rusty-scaled leaves dwindle in size toward the top.
      description: A narrow, wandlike evergreen that pokes above the saw palmettos in Florida flatwoods. It was long treated as a form of rusty lyonia, but likes damper ground, blooms later and rarely grows into a tree.
      size: Mostly 3 to 6 ft tall, reaching 10 ft if long unburned.
      leaves: Alternate, leathery and smooth-edged, ½ to 2¼ in long and angled upward. The underside turns grayish as its brown scales are shed.
      flowers: Tiny, round and white, hanging in tufts among the current season's leaves from April to July.
      fruit: A five-angled, light-ribbed capsule less than ¼ in long that stays for a year or more.
      bark: Gray-brown, with fine lengthwise cracks.
      twigs: Straight, steeply ascending and dusted with cinnamon scurf.
      habitat: Pine flatwoods, dry prairies and the moister margins of scrub.
    similar:
      Lyonia ferruginea: Leaves have rolled edges and do not shrink up the stem; flowers are on older wood.
      Bejaria racemosa: Twigs are long-hairy, and the flowers are large and seven-petaled.
  - id: 300
    latin: Lyonia ligustrina
    name: Maleberry
    other_names: [He-huckleberry]
    states: AL AR CT DC DE FL GA KY LA MA MD ME MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WV
    frequency: common
    caution:
      poison: The leaves and flowers contain toxins that affect the heart and nerves.
    plant: {habit: shrub, form: upright, height_ft: [3, 13], spread: 0.8}
    leaf: {persistence: [deciduous, evergreen], length_in: [1, 4], outline: [obovate, elliptic, oblanceolate], ratio: 2.2, margin: [fine, entire], tip: [acute, taper], color: green, underside: [green, hairy], autumn: orange}
    flower: {color: white, size_in: 0.15, cluster: panicle}
    fruit: {color: [brown, gray], size_in: 0.13, ratio: 0.9, cluster: panicle}
    bark: {type: fibrous, color: gray, twig: tan}
    account:
      look_for: A blueberry look-alike that carries branched clusters of small, hard, round capsules instead of berries.
      description: Its common names come from the old notion that it was a barren, male huckleberry bush. It grows right alongside highbush blueberry, and the dry fruit, present in every season, is the quickest way to tell them apart.
      size: Typically 3 to 10 ft tall, now and then 13 ft.
      leaves: Alternate, dull green and 1 to 4 in long, usually widest just beyond the middle, with teeth so fine that they are easily missed. Fall color is orange to red, but some plants are half evergreen.
      flowers: White, globe-shaped and about ⅛ in wide, in clusters up to 6 in long at the ends of last year's twigs from May to July.
      fruit: A gray-brown ball ⅛ in across, marked with five lighter seams.
      bark: Gray, splitting into long, thin, stringy strips.
      twigs: Yellowish tan, with slim, sharp red buds lying flat against them.
      habitat: Swamps, pond shores and wet thickets, and also dry Appalachian heath balds.
    similar:
      Vaccinium corymbosum: Twigs are green or red with plump flower buds, and the fruit is fleshy.
      Eubotrys racemosus: Longer flowers and beaked capsules are in single one-sided rows.
  - id: 301
    latin: Lyonia lucida
    name: Fetterbush
    other_names: [Shiny lyonia, Fetterbush lyonia, Shinyleaf]
    states: AL FL GA LA MS NC SC VA
    frequency: common
    caution:
      poison: The glossy leaves are poisonous to people and browsing livestock.
    plant: {habit: shrub, form: arching, height_ft: [3, 15], spread: 1.1, density: dense}
    leaf: {persistence: evergreen, length_in: [1, 3.5], outline: [elliptic, ovate, obovate], ratio: 2, margin: entire, tip: [acute, taper], veins: faint, color: dark, underside: green, details: [glossy, rolled]}
    flower: {color: [pink, white, red], size_in: 0.32, count: 7}
    fruit: {size_in: 0.2, ratio: 1.05, details: [ribbed, calyx]}
    bark: {color: brown, twig: green}
    account:
      look_for: Very shiny leaves with a distinct vein running just inside the edge, on sharply three-angled twigs.
      description: One of the chief shrubs of southern evergreen swamps, where its interlaced, arching stems fetter anyone who leaves the trail. It often perches on the swollen bases of cypress trees, just above the water.
      size: Usually 3 to 6 ft tall, stretching to 15 ft in thickets.
      leaves: Alternate, leathery, hairless and untoothed, 1 to 3½ in long, with a short point and a narrowly rolled rim. New growth is coppery.
      flowers: Pink, sometimes white or nearly red, and about ⅓ in long, dangling in bunches along the leafy stems from February to May.
      fruit: A rounded capsule under ¼ in long, seated in five narrow, spreading sepals.
      bark: Brown and slightly flaky on mature stems.
      twigs: Green or reddish, with a ridge running down from each leaf.
      habitat: Pocosins, bayheads, cypress ponds and wet flatwoods, and sometimes Florida scrub.
    similar:
      Ilex coriacea: Twigs are round, the leaves often have tiny bristles, and the fruit is a black berry.
      Leucothoe axillaris: Longer leaves are usually finely toothed and have no rim vein.
  - id: 302
    latin: Lyonia mariana
    name: Staggerbush
    other_names: [Piedmont staggerbush]
    synonyms: [Pieris mariana]
    states: AR CT DC DE FL GA LA MD MO NC NJ NY OK PA RI SC TX VA
    frequency: occasional
    caution:
      poison: All parts are poisonous, causing staggering and sometimes death in lambs and calves.
    plant: {habit: shrub, form: upright, height_ft: [1.5, 6], spread: 0.9, density: sparse}
    leaf: {persistence: deciduous, length_in: [1, 3], outline: [elliptic, oblong, obovate], ratio: 2.2, margin: entire, tip: [round, acute], color: green, underside: [green, hairy], autumn: red}
    flower: {color: [white, pink], size_in: 0.48, cluster: umbel, count: 6}
    fruit: {size_in: 0.25, ratio: 1.3, cluster: umbel, posture: erect, details: [ribbed, calyx]}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Tiers of large, nodding white barrels on leafless stem tops, followed by upright capsules shaped like little jugs.
      description: A low, sparingly branched shrub that spreads by runners through sandy pinelands. Its flowers are the biggest of any native lyonia. The name records what the foliage does to animals that browse it.
      size: Commonly 1½ to 4 ft tall, rarely 6 ft.
      leaves: Alternate, oblong and untoothed, 1 to 3 in long, with minute dark dots on the underside. They redden in autumn and are often spotted by then.
      flowers: Waxy, white or blush pink and about ½ in long, in bunches on the old wood from April to June.
      fruit: About ¼ in long, narrowed to a flat-topped neck and clasped at first by long sepals.
      bark: Grayish brown, with shallow vertical splits.
      twigs: Round and light brown, bearing small, rounded, rosy buds.
      habitat: Pine barrens, flatwoods, sandy oak woods and the edges of shrub bogs.
    similar:
      Lyonia ligustrina: Flowers and round capsules are far smaller, and the leaves are minutely toothed.
      Lyonia lucida: Evergreen and glossy, with angled twigs.
