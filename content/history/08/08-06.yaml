- id: 1735-birth-of-lady-hyegyeong
  year: 1735
  calendar: gregorian
  lunarDate: { year: 1735, month: 6, day: 18 }
  placeIds: [tour-127447]
  source:
    dataset: kowiki-article
    reference: 헌경왕후
  texts:
    ko:
      title: 혜경궁 홍씨가 태어나다
      summary: 사도세자의 아내이자 정조의 어머니로, 궁중의 비극을 한글 회고록 한중록에 남긴 혜경궁 홍씨가 태어났습니다. 남편보다 반세기 넘게 더 산 그는 융릉에 함께 묻혔습니다.
    en:
      title: Lady Hyegyeong is born
      summary: Lady Hyegyeong, wife of the doomed Prince Sado and author of a celebrated memoir of palace life, was born in Seoul. She outlived her husband by over fifty years and shares his tomb, Yungneung.
    ja:
      title: 恵慶宮洪氏の誕生
      summary: 思悼世子の妻で、宮中の悲劇を回顧録の閑中録に記した恵慶宮洪氏がソウルで生まれました。夫より五十年以上長く生き、隆陵にともに葬られています。
    zh-Hans:
      title: 惠庆宫洪氏诞生
      summary: 思悼世子之妻、宫廷回忆录《闲中录》的作者惠庆宫洪氏在首尔出生。她比丈夫多活了五十多年，身后与他合葬于隆陵。
    es:
      title: Nace la dama Hyegyeong
      summary: Nació en Seúl la dama Hyegyeong, esposa del desdichado príncipe Sado y autora de unas célebres memorias de palacio. Le sobrevivió más de cincuenta años y comparte su tumba, Yungneung.
    pt:
      title: Nasce a dama Hyegyeong
      summary: Nasceu em Seul a dama Hyegyeong, esposa do malfadado príncipe Sado e autora de célebres memórias do palácio. Viveu mais de cinquenta anos após a morte dele e divide seu túmulo, Yungneung.
    vi:
      title: Phu nhân Hyegyeong chào đời
      summary: Phu nhân Hyegyeong, vợ thế tử Sado bạc mệnh và tác giả tập hồi ký cung đình nổi tiếng, chào đời tại Seoul. Bà sống lâu hơn chồng trên năm mươi năm và được hợp táng tại lăng Yungneung.
    th:
      title: พระนางฮเยกยองประสูติ
      summary: พระนางฮเยกยอง ชายาขององค์ชายซาโดผู้อาภัพและผู้เขียนบันทึกชีวิตในวังอันเลื่องชื่อ ประสูติที่โซล พระนางมีพระชนม์ต่อจากพระสวามีกว่าห้าสิบปีและฝังร่วมกันที่สุสานยุงนึง
    id:
      title: Putri Hyegyeong lahir
      summary: Putri Hyegyeong, istri Pangeran Sado yang malang dan penulis memoar istana yang termasyhur, lahir di Seoul. Ia hidup lima puluh tahun lebih setelah suaminya wafat dan dimakamkan bersamanya di Yungneung.
