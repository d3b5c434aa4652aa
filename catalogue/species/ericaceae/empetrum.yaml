species:
  - id: 279
    latin: Empetrum nigrum
    name: Black crowberry
    other_names: [Crowberry]
    synonyms: [Empetrum hermaphroditum]
    states: CA ME MI MN NH NY OR VT WA
    frequency: occasional
    plant: {habit: shrub, form: mat, height_ft: [0.2, 1], spread: 4, density: dense}
    leaf: {type: heath, arrangement: [whorled, alternate], persistence: evergreen, length_in: [0.12, 0.3], outline: [linear, oblong], ratio: 4, margin: entire, tip: round, stalk: 0, color: dark, underside: green, details: [rolled, glossy]}
    flower: {color: [purple, pink]}
    fruit: {type: berry, color: [black, purple], size_in: 0.25, cluster: axil, count: 3}
    bark: {color: red-brown, twig: red-brown}
    account:
      look_for: A creeping mat of short, plump, shiny needles, each with a white line beneath, studded with black berries.
      description: An arctic plant that reaches the lower states only where summers stay cold, on mountaintops and foggy shores. Its shoots look like tiny fir seedlings, and take on a purplish brown cast in winter.
      size: Rarely more than 6 to 12 in tall, trailing for several feet.
      leaves: Blunt and about ¼ in long, spreading all around the stem singly or in rough whorls. The edges roll under until they meet.
      flowers: Purplish specks with three long stamens, hidden among the leaves very early in the season.
      fruit: Round, stalkless and ¼ in wide, ripe from July onward and often still present the following spring.
      bark: Reddish brown and flaky on the prostrate older stems.
      twigs: Thin, pliant and densely leafy, rooting where they lie.
      habitat: Alpine ridges, sea bluffs, coastal bogs and rocky Lake Superior shores.
    similar:
      Phyllodoce empetriformis: Needles are about twice as long, and it has pink bells and dry capsules.
      Corema conradii: More upright, with thinner needles and minute dry fruit at the shoot tips.
      Juniperus communis: Needles are sharp, with a white band on the upper side.
