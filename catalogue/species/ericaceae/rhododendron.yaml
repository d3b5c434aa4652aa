shared:
  leaf: {type: simple, arrangement: [alternate, whorled], persistence: deciduous, margin: entire, base: wedge, veins: looping, stalk: 0.08, details: clustered}
  flower: {type: funnel, cluster: umbel, petals: 5, details: long-stamens}
  fruit: {type: capsule, color: brown, cluster: umbel, count: 5, posture: erect, parts: 5}
species:
  - id: 307
    latin: Rhododendron albiflorum
    name: White rhododendron
    other_names: [Cascade azalea, White-flowered rhododendron]
    synonyms: [Azaleastrum albiflorum]
    states: CO ID MT OR WA
    frequency: occasional
    caution:
      poison: Leaves and flowers are poisonous to people and pack stock.
    plant: {habit: shrub, form: thicket, height_ft: [3, 7], spread: 1.3}
    leaf: {length_in: [1.5, 3.5], outline: [elliptic, oblanceolate, oblong], ratio: 2.8, margin: [entire, wavy], tip: [acute, round], color: yellow-green, underside: [green, hairy], autumn: yellow, details: [clustered, glossy]}
    flower: {color: [white, cream], type: cup, size_in: 0.8, cluster: axil, count: 3, posture: hanging, details: null}
    fruit: {size_in: 0.3, ratio: 1.4, cluster: axil, count: 2, details: [calyx, hairy]}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Creamy cups nodding along the stem below tufts of shiny, slightly puckered leaves, in subalpine forest.
      description: Unlike other rhododendrons, this one blooms from the sides of its twigs instead of the tips. Snow bends its stems downhill into slick tangles that are notorious among climbers traveling off trail.
      size: From 3 to 7 ft tall, in extensive patches.
      leaves: Alternate but bunched, thin and untoothed, 1½ to 3½ in long, with scattered rusty hairs on top. They become mottled yellow and orange in September.
      flowers: About ¾ in wide, with 5 rounded lobes and 10 stamens, in ones to threes from June to August.
      fruit: A thick-walled oval capsule about ⅓ in long, wrapped in large, leafy sepals.
      bark: Gray-brown, shedding in thin strips.
      twigs: Coated with coarse, flat-lying reddish hairs when young.
      habitat: Moist slopes and stream sides near timberline, with an isolated outpost in northern Colorado.
    similar:
      Rhododendron menziesii: Dull, bluish leaves are sticky-hairy, and the flowers are small coppery urns.
      Elliottia pyroliflora: Leaves are hairless and waxy, with single copper flowers at the twig tips.
  - id: 308
    latin: Rhododendron arborescens
    name: Smooth azalea
    other_names: [Sweet azalea]
    synonyms: [Azalea arborescens]
    states: AL GA KY MD MS NC PA SC TN VA WV
    frequency: occasional
    caution:
      poison: All parts, even the nectar, are poisonous if swallowed.
    plant: {habit: shrub, form: upright, height_ft: [5, 18], spread: 0.85}
    leaf: {length_in: [1.5, 3.25], outline: [obovate, elliptic], ratio: 2.4, tip: [acute, round], color: dark, underside: [pale, green], autumn: red, details: [clustered, glossy]}
    flower: {color: [white, pink], size_in: 1.8, count: 5, eye: red}
    fruit: {size_in: 0.55, ratio: 2.4, details: hairy}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Fragrant white trumpets with long red stamens, on hairless twigs beside a rocky stream.
      description: One of the tallest and latest of the wild azaleas, flowering well after its leaves are grown. The heliotrope scent often reaches a paddler or hiker before the bush comes into view.
      size: Usually 5 to 12 ft tall, up to 18 ft in sheltered gorges.
      leaves: Alternate and gathered at the shoot ends, 1½ to 3¼ in long, glossy above and often whitish below, smooth but for a fringe on the toothless edge.
      flowers: Up to 2 in long, white or faintly pink, with a sticky tube, in groups of 3 to 7 from late May to July.
      fruit: An oblong capsule about ½ in long, covered with gland-tipped hairs.
      bark: Grayish brown, thin and finely flaky.
      twigs: Yellowish brown and perfectly smooth, sometimes with a waxy bloom.
      habitat: Flood-scoured riverbanks, mountain bogs and moist, high balds.
    similar:
      Rhododendron viscosum: Twigs are bristly, and the stamens are white or greenish.
  - id: 309
    latin: Rhododendron atlanticum
    name: Dwarf azalea
    other_names: [Coastal azalea]
    synonyms: [Azalea atlantica]
    states: DC DE GA MD NC NJ PA SC VA
    frequency: occasional
    caution:
      poison: The flowers and foliage cause serious poisoning if swallowed.
    plant: {habit: shrub, form: thicket, height_ft: [1, 4], spread: 1.7, density: sparse}
    leaf: {length_in: [1.2, 2.4], outline: [obovate, elliptic, oblanceolate], ratio: 2.3, tip: [round, acute], color: blue-green, underside: [pale, green], autumn: yellow}
    flower: {color: [white, pink], size_in: 1.5, count: 7}
    fruit: {size_in: 0.65, ratio: 2.8, details: hairy}
    bark: {color: brown, twig: red-brown}
    account:
      look_for: Knee-high drifts of clove-scented white trumpets and bluish leaves in open coastal pinewoods.
      description: This azalea runs underground and sends up many short, little-branched stems, so one plant may cover a large patch of savanna. Fire and roadside mowing only make it thicker.
      size: Most stems are 1 to 2 ft tall, and few exceed 4 ft.
      leaves: Alternate, in tufts at the stem tips, and about 1¼ to 2¼ in long. They are blunt, minutely fringed and usually have a gray, waxy cast.
      flowers: About 1½ in long, often flushed pink, with rows of sticky red glands down the tube and bud. They open with the new leaves in April and May.
      fruit: A narrow, sparsely bristly capsule about ⅔ in long.
      bark: Brown and smooth, the stems seldom living long enough to roughen.
      twigs: Thin and reddish, bald or with scattered hairs.
      habitat: Moist, sandy flatwoods, pine savannas and pocosin borders.
    similar:
      Rhododendron viscosum: Taller, with shiny green leaves, and blooms a month or two later.
      Rhododendron periclymenoides: Flowers are pink, barely scented and not sticky.
  - id: 310
    latin: Rhododendron austrinum
    name: Florida flame azalea
    other_names: [Orange azalea, Florida azalea]
    synonyms: [Azalea austrina]
    states: AL FL GA MS
    frequency: scarce
    rare: true
    caution:
      poison: Every part is toxic, including the nectar of the honeysuckle-like flowers.
    plant: {habit: shrub, form: upright, height_ft: [6, 10], spread: 0.7, density: sparse}
    leaf: {length_in: [1.5, 4], outline: [elliptic, obovate], ratio: 2.3, tip: [acute, round], color: green, underside: hairy}
    flower: {color: [yellow, orange], size_in: 1.5, count: 12, details: [long-stamens, bare-twig]}
    fruit: {size_in: 0.6, ratio: 3.8, details: hairy}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Fragrant golden to orange trumpets, often red in the tube, on nearly bare branches in early spring.
      description: The only yellow azalea of the Gulf lowlands grows wild in the Florida Panhandle and nearby parts of neighboring states. Digging for gardens has thinned it, and Florida lists it as endangered.
      size: An open shrub, usually 6 to 10 ft tall.
      leaves: Alternate, clustered and 1½ to 4 in long, softly downy on both sides, with tiny hairs along the untoothed edge.
      flowers: About 1½ in long, with far-reaching stamens, in rounded heads of 10 or more in March and April.
      fruit: A slim capsule ½ in long or more, bearing both soft and gland-tipped hairs.
      bark: Gray-brown and lightly shredding low on the stems.
      twigs: Red-brown, downy and somewhat glandular, ending in a gray-felted bud.
      habitat: Wooded ravines, bluffs and sandy stream terraces.
    similar:
      Rhododendron canescens: Flowers are pink and white with no yellow; out of bloom the two are barely separable.
      Rhododendron calendulaceum: A mountain shrub with larger, scentless flowers that open with the leaves.
  - id: 311
    latin: Rhododendron calendulaceum
    name: Flame azalea
    synonyms: [Azalea calendulacea]
    states: AL GA KY MD NC NY OH PA SC TN VA WV
    frequency: common
    caution:
      poison: Swallowing any part can cause vomiting, weakness and a dangerously slow pulse.
    plant: {habit: shrub, form: upright, height_ft: [4, 15], spread: 1, details: layered}
    leaf: {length_in: [1.5, 3.5], outline: [elliptic, obovate], ratio: 2.3, tip: acute, color: green, underside: hairy, autumn: yellow}
    flower: {color: [orange, yellow, red], size_in: 2, count: 7}
    fruit: {size_in: 0.8, ratio: 3, details: hairy}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Large, scentless, blazing orange flowers among young leaves in Appalachian woods and on grassy balds.
      description: William Bartram wrote that the sight of it made him fear the hillside was on fire. Neighboring bushes range from lemon to scarlet, and the June displays on Roan Mountain and Gregory Bald draw crowds of hikers.
      size: Usually 4 to 10 ft tall and as wide, reaching 15 ft.
      leaves: Alternate, in rosettes at the twig ends, 1½ to 3½ in long, thin, fringed and finely hairy underneath.
      flowers: Wide funnels about 2 in across with a short, sticky tube and long, upswept stamens, 5 to 9 together. They open from May in the valleys to early July on the summits.
      fruit: A hairy, oblong capsule about ¾ in long that splits into five woody points.
      bark: Thin and gray-brown, faintly scaly with age.
      twigs: Bristly, branching in tiers, with a plump, smooth-scaled flower bud at the tip.
      habitat: Open oak forest, dry slopes and mountaintop clearings, to about 6,000 ft.
    similar:
      Rhododendron periclymenoides: Flowers are pink, and the leaves are nearly hairless beneath.
      Rhododendron austrinum: A Gulf Coastal Plain shrub with slimmer, fragrant flowers and downy buds.
  - id: 312
    latin: Rhododendron canadense
    name: Rhodora
    synonyms: [Rhodora canadensis]
    states: CT MA ME NH NJ NY PA RI VT
    frequency: occasional
    caution:
      poison: Like other rhododendrons, it is poisonous if swallowed.
    plant: {habit: shrub, form: upright, height_ft: [1, 4], spread: 1}
    leaf: {length_in: [0.75, 2.25], outline: [elliptic, oblong], ratio: 2.7, tip: [round, acute], color: blue-green, underside: [hairy, pale], details: [clustered, rolled]}
    flower: {color: [magenta, purple, pink], type: lipped, size_in: 1, count: 5, details: [long-stamens, bare-twig]}
    fruit: {color: [tan, brown], size_in: 0.5, ratio: 2.8, details: [hairy, lopsided]}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Ragged rose-purple flowers on leafless, waist-high twigs in a northern bog, followed by gray-green foliage.
      description: For a week or two in spring, rhodora washes New England wetlands with color before anything else has leafed out. Emerson gave it a poem. The blossom is split so deeply that it hardly looks like an azalea.
      size: Mostly 1 to 3 ft tall, rarely 4 ft, with erect branches.
      leaves: Alternate, narrowly oval and ¾ to 2¼ in long, dull and bluish, with slightly rolled, smooth edges and a downy underside.
      flowers: About 1 in across, with a three-lobed upper lip, two separate strap-shaped lower petals and 10 stamens, in May or early June.
      fruit: A lopsided, finely fuzzy capsule ½ in long, pinkish tan before it opens.
      bark: Grayish brown and close on thin stems.
      twigs: Pale pinkish or coppery, under a whitish film.
      habitat: Bogs, wet pastures, pond shores, barrens and rocky summits.
    similar:
      Rhododendron prinophyllum: Taller, with fragrant pink flowers that have a long tube.
      Rhododendron groenlandicum: Evergreen, with thick rusty wool under the leaves and white flowers.
  - id: 313
    latin: Rhododendron canescens
    name: Piedmont azalea
    other_names: [Southern pinxter azalea, Mountain azalea, Hoary azalea, Wild azalea]
    synonyms: [Azalea canescens]
    states: AL AR FL GA KY LA MS NC OK SC TN TX
    frequency: common
    caution:
      poison: Though often called honeysuckle, its nectar, flowers and leaves are poisonous.
    plant: {habit: shrub, form: upright, height_ft: [6, 15], spread: 0.8, density: sparse}
    leaf: {length_in: [1.5, 4], outline: [obovate, elliptic, oblanceolate], ratio: 2.5, tip: [acute, round], color: green, underside: hairy}
    flower: {color: [pink, white], size_in: 1.5, count: 11, details: [long-stamens, bare-twig]}
    fruit: {size_in: 0.65, ratio: 3.8, details: [hairy, curved]}
    bark: {color: gray-brown, twig: gray-brown}
    account:
      look_for: Sweet-smelling pale pink trumpets with darker, sticky tubes, opening as the leaves emerge in southern woods.
      description: The common wild azalea of the Deep South, in flower at about the same time as dogwood. It grows tall and airy in shade, with its branches in loose tiers, and swallowtail butterflies carry its pollen on their wings.
      size: Ordinarily 6 to 10 ft tall, with old clumps reaching 15 ft.
      leaves: Alternate and crowded toward the tips, 1½ to 4 in long, untoothed, and gray with soft hair on the lower side.
      flowers: About 1½ in long, with stamens two or three times the length of the tube, in heads of 8 to 15 from March to early May.
      fruit: A narrow, slightly curved, downy capsule about ⅔ in long.
      bark: Gray to reddish brown, in fine, shallow strips.
      twigs: Softly hairy, with winter buds that are also hoary.
      habitat: Stream banks, swamp margins, moist slopes and pine flatwoods on acid soil.
    similar:
      Rhododendron periclymenoides: The flower tube is hairy but not sticky, and the leaves and buds are nearly smooth.
      Rhododendron viscosum: White flowers come in summer, long after the leaves.
  - id: 314
    latin: Rhododendron catawbiense
    name: Catawba rhododendron
    other_names: [Catawba rosebay, Purple laurel, Mountain rosebay]
    states: AL GA KY NC SC TN VA WV
    frequency: common
    caution:
      poison: The leaves, flowers and nectar hold grayanotoxins that endanger people and animals.
    plant: {habit: [shrub, tree], form: mound, height_ft: [6, 20], spread: 1.2, density: dense}
    leaf: {persistence: evergreen, length_in: [3, 6], outline: [elliptic, oblong], ratio: 2, tip: [round, acute], base: round, veins: faint, stalk: 0.22, color: dark, underside: pale, details: [clustered, glossy]}
    flower: {color: [magenta, purple, pink, lavender], size_in: 2.2, count: 15, details: null}
    fruit: {size_in: 0.75, ratio: 3, count: 9, details: hairy}
    bark: {type: scaly, color: gray-brown, twig: green, relief: fine}
    account:
      look_for: Big rose-purple flower heads and thick oval leaves that are rounded at both ends and whitish beneath.
      description: The rhododendron of high, open places in the southern Appalachians, forming the natural gardens of Roan Mountain and the Craggies. It is a parent of many hardy garden hybrids.
      size: Usually 6 to 10 ft tall on balds, and up to 20 ft in woods.
      leaves: Alternate but set in ruffs at the branch ends, evergreen, hairless and smooth-edged, 3 to 6 in long and half as wide.
      flowers: Broad funnels a little over 2 in across, freckled with olive, in trusses of 15 or so in May and June.
      fruit: An erect capsule about ¾ in long, coated with rusty hair.
      bark: Gray-brown, breaking into fine scales on old trunks.
      twigs: Stout and yellowish green, with a fat end bud that has no leafy bracts around it.
      habitat: Ridges, heath balds and spruce-fir openings, mostly above 3,000 ft, and a few cool Piedmont bluffs.
    similar:
      Rhododendron maximum: Longer leaves taper at both ends, and the flowers are white or pale pink.
      Rhododendron minus: Smaller leaves are dotted with brown scales beneath.
  - id: 315
    latin: Rhododendron columbianum
    name: Western Labrador tea
    other_names: [Trapper's tea]
    synonyms: [Ledum glandulosum, Rhododendron neoglandulosum]
    states: CA ID MT NV OR UT WA WY
    frequency: occasional
    caution:
      poison: Despite the name, the leaves are poisonous to people and livestock.
    plant: {habit: shrub, form: bushy, height_ft: [1.5, 6], spread: 1.2}
    leaf: {persistence: evergreen, length_in: [0.6, 3], outline: [elliptic, oblong, ovate, lance], ratio: 2.4, tip: [acute, round], base: round, veins: faint, stalk: 0.18, color: green, underside: pale, scent: strong}
    flower: {color: [white, cream], type: star, size_in: 0.45, count: 20}
    fruit: {size_in: 0.2, ratio: 1.4, count: 10, posture: hanging, details: stalked}
    bark: {color: brown, twig: tan}
    account:
      look_for: Rounded heads of small white flowers over leathery, resin-scented leaves that are pale but not woolly beneath.
      description: A stiff evergreen that edges mountain lakes and wet meadows through much of the West, and also grows in bogs along the Pacific shore. Warm sun draws a sharp, turpentine smell from the foliage.
      size: Generally 1½ to 4 ft tall, to 6 ft near the coast.
      leaves: Alternate, crowded upward and untoothed, up to 3 in long, flat or a little rolled. The underside is sprinkled with glistening glands.
      flowers: Nearly ½ in wide, with 5 separate petals and about 10 long stamens, between May and August.
      fruit: A short oval capsule under ¼ in long that nods and opens from its stalk end.
      bark: Brown and smooth, flaking somewhat in age.
      twigs: Yellowish, minutely downy and gland-dotted.
      habitat: Boggy ground, lakeshores and damp conifer woods from sea level to near 12,000 ft.
    similar:
      Rhododendron groenlandicum: Narrower leaves are tightly rolled and matted with rusty wool below.
      Kalmia microphylla: Lower and unscented, with opposite leaves and pink flowers.
  - id: 316
    latin: Rhododendron groenlandicum
    name: Labrador tea
    other_names: [Bog Labrador tea, Rusty Labrador tea]
    synonyms: [Ledum groenlandicum]
    states: CT ID MA ME MI MN ND NH NJ NY OH OR PA SD VT WA WI
    frequency: common
    caution:
      poison: The leaves contain ledol, which can cause cramps and delirium, and deadly bog laurels grow alongside.
    plant: {habit: shrub, form: mound, height_ft: [1, 5], spread: 1.4}
    leaf: {persistence: evergreen, length_in: [0.75, 2.25], outline: [oblong, elliptic, linear], ratio: 3.6, tip: [round, acute], base: round, veins: faint, color: dark, underside: [rusty, white-felt], scent: strong, details: [rolled, clustered]}
    flower: {color: white, type: star, size_in: 0.4, count: 20}
    fruit: {size_in: 0.23, ratio: 2.5, count: 10, posture: hanging, details: stalked}
    bark: {color: gray-brown, twig: cinnamon}
    account:
      look_for: Narrow, leathery leaves with rolled edges and a thick coat of rusty wool underneath.
      description: Turning over one leaf settles the identity of this low northern evergreen. It makes deep, springy beds beneath black spruce and tamarack, fragrant when brushed in passing. In winter the leaves turn brownish and hang straight down.
      size: Usually 1 to 3 ft tall, sometimes 5 ft.
      leaves: Alternate, blunt and ¾ to 2¼ in long, with a finely wrinkled upper surface. The wool is white on the current season's growth and orange-brown afterward.
      flowers: White, five-petaled and under ½ in wide, in domed clusters about 2 in across from May to July.
      fruit: A slender capsule nearly ¼ in long on a hooked stalk, splitting from the base toward the tip.
      bark: Grayish to purplish brown on the sprawling lower stems.
      twigs: Densely furred with cinnamon hair, ending in a scaly bud.
      habitat: Peat bogs, conifer swamps, cold shores and alpine slopes.
    similar:
      Kalmia polifolia: Shiny opposite leaves are white and smooth-looking beneath.
      Andromeda polifolia: Bluish, sharp-tipped leaves have no wool or scent, and the twigs are hairless.
      Rhododendron columbianum: Flatter leaves are pale and gland-dotted below, with no wool.
  - id: 317
    latin: Rhododendron macrophyllum
    name: Pacific rhododendron
    other_names: [Coast rhododendron, California rosebay, California rhododendron]
    synonyms: [Rhododendron californicum]
    states: CA OR WA
    frequency: common
    caution:
      poison: All parts are poisonous, disturbing heartbeat and blood pressure if swallowed.
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 25], spread: 0.95, details: crooked}
    leaf: {persistence: evergreen, length_in: [3, 8], outline: [oblong, elliptic], ratio: 2.7, tip: [acute, round], veins: faint, stalk: 0.16, color: dark, underside: [green, pale, rusty]}
    flower: {color: [pink, magenta, purple, white], size_in: 1.7, count: 15, details: null}
    fruit: {size_in: 0.75, ratio: 3, count: 9, details: hairy}
    bark: {type: scaly, color: gray-brown, twig: green, relief: fine}
    account:
      look_for: Large trusses of pink flowers and long, leathery leaves beneath redwoods, Douglas-firs or shore pines.
      description: Washington's state flower is the only big evergreen rhododendron wild on the West Coast. It is leggy and shy-flowering in deep forest, but compact and covered with bloom along roads and in clearings.
      size: Commonly 5 to 15 ft tall, stretching to 25 ft in shade.
      leaves: Alternate and radiating from the branch ends, 3 to 8 in long, hairless and untoothed, deep green above and lighter or rust-tinged below.
      flowers: Wavy-edged, pale pink to rose-purple or sometimes white, and about 1¾ in wide, with greenish or brown flecks, 10 to 20 in a head from April to July.
      fruit: A woody capsule ¾ in long with reddish hairs, shedding very fine seed.
      bark: Gray-brown and thinly scaly on leaning trunks.
      twigs: Thick, smooth and green for a year or two, with a large pointed bud.
      habitat: Conifer forests and stabilized dunes, from the coast to about 5,000 ft in the Cascades.
    similar:
      Arbutus menziesii: Has smooth, peeling orange bark, tiny urn flowers and red berries.
      Rhododendron occidentale: Thin leaves are deciduous, and the fragrant flowers are mostly white.
  - id: 318
    latin: Rhododendron maximum
    name: Rosebay rhododendron
    other_names: [Great laurel, Great rhododendron, White laurel]
    states: AL CT DC DE GA KY MA MD ME NC NH NJ NY OH PA RI SC TN VA VT WV
    frequency: common
    caution:
      poison: Every part contains grayanotoxins, and a few leaves can kill a pet or a goat.
    plant: {habit: [shrub, tree], form: thicket, height_ft: [8, 40], spread: 1.2, density: dense, details: crooked}
    leaf: {persistence: evergreen, length_in: [4, 10], outline: [oblong, oblanceolate, elliptic], ratio: 3.5, tip: acute, veins: faint, stalk: 0.15, color: dark, underside: [green, pale, rusty], details: [clustered, glossy, rolled]}
    flower: {color: [white, pink, lavender], size_in: 1.5, count: 18, eye: yellow-green, details: null}
    fruit: {size_in: 0.55, ratio: 2.7, count: 10, details: stalked}
    bark: {type: scaly, color: red-brown, twig: green, relief: fine}
    account:
      look_for: Very long, dark, leathery leaves in umbrella-like whorls, on twisting stems that crowd a shady stream.
      description: This huge evergreen fills Appalachian ravines with thickets so dark and tangled that settlers called them laurel hells. Its leaves serve as a thermometer, drooping near freezing and curling as tight as pencils in bitter cold.
      size: Usually 8 to 20 ft tall, occasionally a tree of 30 to 40 ft in the South.
      leaves: Alternate though tightly grouped, 4 to 10 in long, smooth-edged and tapered at each end. The underside is pale green or has a thin tawny film.
      flowers: White, blush pink or sometimes purplish, with green spots, about 1½ in wide, in round heads on sticky stalks in June and July.
      fruit: An oblong, glandular capsule about ½ in long that persists for a year.
      bark: Reddish to grayish brown, loosening in thin scales.
      twigs: Stout and green, the big conelike flower bud ringed by narrow, leafy bracts.
      habitat: Stream banks, moist coves and north slopes, often under hemlock; in New England, mostly swamps.
    similar:
      Rhododendron catawbiense: Shorter leaves are rounded at both ends, and the flowers are purple.
      Kalmia latifolia: Leaves are under 5 in long and stay flat in the cold.
  - id: 319
    latin: Rhododendron menziesii
    name: False azalea
    other_names: [Fool's huckleberry, Rusty menziesia, Mock azalea]
    synonyms: [Menziesia ferruginea, Menziesia glabella]
    states: CA ID MT OR WA WY
    frequency: common
    caution:
      poison: The foliage and flowers are poisonous and have killed sheep.
    plant: {habit: shrub, form: upright, height_ft: [3, 12], spread: 1, density: sparse, details: layered}
    leaf: {length_in: [1.25, 2.5], outline: [elliptic, obovate], ratio: 2.3, margin: [entire, fine], tip: [acute, round], color: blue-green, underside: [hairy, pale], autumn: orange, scent: faint}
    flower: {color: [orange, pink, yellow, yellow-green], type: urn, size_in: 0.3, petals: 4, count: 5, posture: hanging, details: null}
    fruit: {size_in: 0.25, ratio: 1.6, parts: 4, details: stalked}
    bark: {type: shaggy, color: gray-brown, twig: cinnamon}
    account:
      look_for: Rosettes of dull, bluish, hairy leaves and small salmon-colored urns that give way to dry capsules.
      description: A straggly shrub that grows among huckleberries and mimics their flowers, but never produces a berry. The clammy foliage has a slightly skunky odor, and turns a fine crimson-orange in autumn.
      size: Usually 3 to 7 ft tall, up to 12 ft in coastal forest.
      leaves: Alternate but seemingly whorled, thin and 1¼ to 2½ in long, with brownish hairs on top and barely visible teeth. The midrib ends in a tiny pale knob.
      flowers: Salmon to greenish yellow, four-lobed and about ⅓ in long, drooping on sticky stalks beneath the new leaves from May to July.
      fruit: An oval, four-parted capsule ¼ in long, held upright when ripe.
      bark: Gray-brown, hanging in loose shreds.
      twigs: Rusty and tacky with fine glandular hair.
      habitat: Cool, damp conifer forest and north-facing slopes, from the coast to the subalpine Rockies.
    similar:
      Rhododendron albiflorum: Leaves are glossy yellow-green, and the flowers are open white cups.
      Vaccinium membranaceum: Hairless leaves are spaced along angled twigs, and it bears dark berries.
  - id: 320
    latin: Rhododendron minus
    name: Piedmont rhododendron
    other_names: [Carolina rhododendron, Gorge rhododendron, Punctatum, Chapman's rhododendron]
    synonyms: [Rhododendron carolinianum, Rhododendron chapmanii]
    states: AL FL GA NC SC TN
    frequency: occasional
    caution:
      poison: The leaves and blossoms are toxic to people, pets and livestock.
    plant: {habit: shrub, form: bushy, height_ft: [3, 15], spread: 1}
    leaf: {persistence: evergreen, length_in: [1.5, 4.5], outline: [elliptic, ovate], ratio: 2.3, tip: [acute, taper, round], veins: faint, stalk: 0.14, color: dark, underside: rusty, scent: faint}
    flower: {color: [pink, white, magenta], size_in: 1.25, count: 8, details: null}
    fruit: {size_in: 0.4, ratio: 2.6}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: An evergreen rhododendron with laurel-sized leaves that are densely peppered with rusty dots beneath.
      description: The smallest-leaved of the three evergreen rhododendrons in the southern mountains, compact on cliffs and rangy in gorges. An isolated variety in Florida flatwoods, Chapman's rhododendron, is federally endangered.
      size: Mostly 3 to 10 ft tall, at times 15 ft.
      leaves: Alternate, grouped near the tips, untoothed and 1½ to 4½ in long. They are mildly aromatic and often go purplish in winter.
      flowers: Pink or white funnels about 1¼ in wide, scaly on the outside, in heads of 5 to 12 from April to early July.
      fruit: A scurfy brown capsule less than ½ in long.
      bark: Grayish brown and smooth or slightly cracked.
      twigs: Fairly slender, green to purplish red and speckled with scales.
      habitat: Rocky ridges, heath balds, river bluffs and steep ravines from the Blue Ridge to the upper Coastal Plain.
    similar:
      Kalmia latifolia: Leaves are clean yellow-green beneath, and the capsules are round.
      Rhododendron catawbiense: Broader, blunter leaves are whitish and undotted below.
  - id: 321
    latin: Rhododendron occidentale
    name: Western azalea
    other_names: [California azalea]
    synonyms: [Azalea occidentalis]
    states: CA OR
    frequency: occasional
    caution:
      poison: The entire plant is poisonous if swallowed, and it is a known killer of livestock.
    plant: {habit: shrub, form: bushy, height_ft: [3, 15], spread: 1}
    leaf: {length_in: [1.25, 3.5], outline: [elliptic, obovate, oblanceolate], ratio: 2.6, tip: [acute, round], color: light, underside: [green, hairy], autumn: orange, details: [clustered, glossy]}
    flower: {color: [white, pink, cream], size_in: 2, count: 10, eye: yellow}
    fruit: {size_in: 0.65, ratio: 2.6, details: hairy}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Richly scented white or pink trumpets with a yellow blotch on the top petal, beside western streams and seeps.
      description: The only true azalea native west of the Rockies needs its roots damp all summer. It perfumes the meadow edges of Yosemite Valley and makes broad thickets on the coast near the Oregon line.
      size: Typically 3 to 10 ft tall, reaching 15 ft.
      leaves: Alternate, bunched, thin and bright green, 1¼ to 3½ in long, with a fine fringe in place of teeth. They go yellow to scarlet before falling.
      flowers: About 2 in across and sticky outside, with 5 long stamens, in full clusters from April to July.
      fruit: A thinly hairy, oblong capsule about ⅔ in long.
      bark: Gray-brown, becoming shreddy on the larger stems.
      twigs: Stiff and reddish, several springing from one point.
      habitat: Creek banks, springs and moist coastal scrub, often on serpentine, up to about 7,500 ft.
    similar:
      Rhododendron macrophyllum: Has much larger, thick evergreen leaves and unscented flowers with 10 stamens.
      Rhododendron columbianum: Small, leathery leaves smell of resin, and the flowers are under ½ in wide.
  - id: 322
    latin: Rhododendron periclymenoides
    name: Pinxter flower
    other_names: [Pink azalea, Pinxterbloom azalea]
    synonyms: [Rhododendron nudiflorum, Azalea nudiflora]
    states: AL CT DC DE GA IL KY MA MD NC NH NJ NY OH PA RI SC TN VA VT WV
    frequency: common
    caution:
      poison: Its leaves, flowers and nectar are poisonous, a danger to children who take it for honeysuckle.
    plant: {habit: shrub, form: open, height_ft: [3, 16], spread: 0.9, details: layered}
    leaf: {length_in: [1.25, 4.25], outline: [elliptic, obovate, oblong], ratio: 2.5, tip: acute, color: green, underside: green, autumn: yellow}
    flower: {color: [pink, white, lavender], size_in: 1.5, count: 9, details: [long-stamens, bare-twig]}
    fruit: {size_in: 0.6, ratio: 3.5, details: hairy}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Spidery pink flowers with very long, curving stamens and little scent, on almost leafless branches.
      description: The usual wild azalea of mid-Atlantic oak woods, thin and unnoticed until it blooms. Dutch settlers along the Hudson named it for Pinkster, or Pentecost, which falls near its flowering time there.
      size: Generally 3 to 6 ft tall, occasionally 10 ft and rarely 16 ft, and often suckering.
      leaves: Alternate, in tufts at the branch ends, 1¼ to 4¼ in long. They are green and smooth on both sides apart from bristles on the midrib and the toothless edge.
      flowers: About 1½ in wide, pale pink, white or purplish pink, with a darker tube that is fuzzy but not sticky, 6 to 12 in a cluster in April and May.
      fruit: A slim, upright capsule a little over ½ in long, with flat-lying hairs.
      bark: Gray-brown and smooth, later finely shredded.
      twigs: Sparsely bristly, tipped with a cluster of hairless buds.
      habitat: Moist to dry acid woods, stream banks and swamp edges, mostly at low elevations.
    similar:
      Rhododendron prinophyllum: Flowers smell strongly of cloves, and the leaves are downy beneath.
      Rhododendron canescens: More southern, with sticky flower tubes and gray-hairy leaves and buds.
  - id: 323
    latin: Rhododendron pilosum
    name: Minniebush
    other_names: [Allegheny menziesia]
    synonyms: [Menziesia pilosa]
    states: GA MD NC PA SC TN VA WV
    frequency: occasional
    caution:
      poison: The foliage is presumed poisonous, like that of its close relatives.
    plant: {habit: shrub, form: bushy, height_ft: [2, 6], spread: 1}
    leaf: {length_in: [0.75, 2.25], outline: [elliptic, obovate], ratio: 2, tip: [round, acute, bristle], color: green, underside: [pale, hairy], autumn: red}
    flower: {color: [cream, pink, orange, green], type: urn, size_in: 0.27, petals: 4, count: 4, posture: hanging, details: null}
    fruit: {size_in: 0.22, ratio: 1.5, parts: 4, details: [stalked, hairy]}
    bark: {type: shaggy, color: red-brown, twig: tan}
    account:
      look_for: Hairy, azalea-like leaves, each ending in a tiny white point, with small nodding bells or bristly capsules.
      description: A modest shrub found only in the central and southern Appalachians, plentiful in places such as Dolly Sods and Mount Rogers. The odd name is a shortening of Menziesia, the genus in which it was long placed.
      size: Between 2 and 6 ft tall, with stiff branches.
      leaves: Alternate, clustered and ¾ to 2¼ in long, rough-hairy above and pale below, with a fringed but untoothed edge.
      flowers: Cream or greenish, tinged with red, four-lobed and about ¼ in long, hanging a few together from May to July.
      fruit: An egg-shaped capsule under ¼ in long, studded with stalked glands and turned skyward.
      bark: Reddish brown, peeling away in thin ribbons.
      twigs: Light brown, with chaffy hairs on the new growth.
      habitat: Heath balds, rocky summits, bog margins and open spruce woods.
    similar:
      Rhododendron prinophyllum: Has showy pink trumpets and long five-parted capsules.
      Vaccinium erythrocarpum: Toothed, long-pointed leaves are evenly spaced, and the fruit is a berry.
  - id: 324
    latin: Rhododendron prinophyllum
    name: Roseshell azalea
    other_names: [Early azalea, Mountain azalea, Rose azalea]
    synonyms: [Rhododendron roseum]
    states: AL AR CT IL KY MA MD ME MO NC NH NJ NY OH OK PA RI TN VA VT WV
    frequency: occasional
    caution:
      poison: Any part can cause drooling, vomiting and heart trouble if swallowed.
    plant: {habit: shrub, form: upright, height_ft: [3, 10], spread: 0.95}
    leaf: {length_in: [1.25, 3], outline: [elliptic, obovate], ratio: 2.1, tip: [acute, round], color: blue-green, underside: hairy, autumn: wine}
    flower: {color: [pink, magenta], size_in: 1.4, count: 7}
    fruit: {size_in: 0.6, ratio: 3, details: hairy}
    bark: {color: gray, twig: brown}
    account:
      look_for: Clear pink flowers with a powerful scent of cloves, among unfolding leaves that are velvety beneath.
      description: A hardy upland azalea with two main homes, one from New England down the Appalachians and another in the Ozarks and Ouachitas. It tends to grow higher on the mountain than pinxter flower, and the two cross where they meet.
      size: Usually 3 to 8 ft tall, seldom 10 ft, and rarely spreading by runners.
      leaves: Alternate and closely grouped, 1¼ to 3 in long, dull bluish green, with a hair-fringed, toothless margin.
      flowers: Almost 1½ in wide, with a short, glandular tube and stamens about twice its length, in May and early June, or April in the Ozarks.
      fruit: An oblong capsule just over ½ in long, with scattered sticky hairs.
      bark: Gray, developing fine, shallow cracks.
      twigs: Downy and light brown, with gray-fuzzy winter buds.
      habitat: Rocky oak woods, sandstone and chert bluffs, and damp mountain thickets.
    similar:
      Rhododendron periclymenoides: Leaves and buds are almost hairless, and the paler flowers have little fragrance.
      Rhododendron canescens: The flower tube is longer and narrower, flaring abruptly.
  - id: 325
    latin: Rhododendron vaseyi
    name: Pinkshell azalea
    states: NC
    frequency: scarce
    rare: true
    caution:
      poison: The flowers and leaves are poisonous, as in all azaleas.
    plant: {habit: shrub, form: upright, height_ft: [5, 15], spread: 0.8, density: sparse}
    leaf: {length_in: [2, 5], outline: [elliptic, lance], ratio: 2.7, margin: [entire, wavy], tip: [taper, acute], color: green, underside: green, autumn: red}
    flower: {color: [pink, white], type: open, size_in: 1.7, count: 7, details: [long-stamens, bare-twig]}
    fruit: {size_in: 0.5, ratio: 2.8}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Flat-faced, freckled pink flowers with almost no tube, on bare branches high in the North Carolina mountains.
      description: This azalea is wild in only a handful of counties, yet is easy to see in May along the Blue Ridge Parkway near Mount Pisgah and Grandfather Mountain. It does not cross with the other native azaleas.
      size: An irregular shrub 5 to 15 ft tall.
      leaves: Alternate, 2 to 5 in long and tapered at both ends, nearly hairless, with smooth or gently rippled edges. Autumn colors them a deep red.
      flowers: Unscented, butterfly-shaped and about 1¾ in wide, spotted with orange-red on the upper lobes and usually having 7 stamens.
      fruit: A narrow capsule ½ in long, bald except for a few glands.
      bark: Gray-brown, flaking lightly on old wood.
      twigs: Reddish brown and slightly downy at first, later smooth.
      habitat: Seepy cliffs, bog edges and spruce or hardwood slopes, from about 3,000 to 6,000 ft.
    similar:
      Rhododendron periclymenoides: Unspotted flowers have a long, slim tube and 5 stamens.
  - id: 326
    latin: Rhododendron viscosum
    name: Swamp azalea
    other_names: [Clammy azalea, Swamp honeysuckle, Texas azalea]
    synonyms: [Rhododendron serrulatum, Rhododendron oblongifolium, Azalea viscosa]
    states: AL AR CT DC DE FL GA LA MA MD ME MS NC NH NJ NY OK PA RI SC TN TX VA VT WV
    frequency: common
    caution:
      poison: All parts are poisonous if swallowed, the sweet-smelling flowers included.
    plant: {habit: shrub, form: upright, height_ft: [3, 15], spread: 0.85}
    leaf: {length_in: [1, 3], outline: [obovate, oblanceolate, elliptic], ratio: 2.6, margin: [entire, fine], tip: [acute, round], stalk: 0.05, color: green, underside: [green, pale], autumn: orange, details: [clustered, glossy]}
    flower: {color: [white, pink], size_in: 1.4, count: 6}
    fruit: {size_in: 0.55, ratio: 3.2, details: hairy}
    bark: {color: gray, twig: tan}
    account:
      look_for: Very sticky, slender white trumpets with a spicy scent, on a fully leafed swamp shrub in summer.
      description: The last azalea to bloom in most of its range, and the one most tolerant of wet feet. It leans out from pond shores with sweet pepperbush and highbush blueberry, and its fragrance strengthens at dusk to draw moths.
      size: Usually 3 to 8 ft tall, but up to 15 ft in the Deep South.
      leaves: Alternate, in rosettes, 1 to 3 in long and widest toward the tip. They are shiny above and sometimes whitened below, with bristles on the edge and midrib.
      flowers: Nearly 1½ in long, the narrow tube coated in reddish, gluey hairs, from May to August or even later.
      fruit: A glandular-bristly capsule about ½ in long, gaping open through winter.
      bark: Gray and thin, with slight vertical fissures.
      twigs: Pale brown and rough with stiff hairs.
      habitat: Swamps, bog borders, stream banks and wet flatwoods.
    similar:
      Rhododendron arborescens: Twigs are hairless, and the stamens and style are red.
      Rhododendron atlanticum: A knee-high colonial shrub that flowers in spring as the leaves open.
