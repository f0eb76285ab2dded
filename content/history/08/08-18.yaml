- id: 1950-busan-wartime-capital
  year: 1950
  calendar: gregorian
  placeIds: [tour-1608530]
  source:
    dataset: kowiki-day-page
    reference: '08-18'
  texts:
    ko:
      title: 부산, 임시 수도가 되다
      summary: 북한군이 대구에 다가오자 정부가 부산으로 옮겨, 이 항구 도시는 모두 천 일가량 수도 구실을 했습니다. 대통령이 머물던 벽돌집은 지금 임시수도기념관이 되었습니다.
    en:
      title: Busan becomes the wartime capital
      summary: As North Korean forces neared Daegu, the government moved to Busan, which served as the capital for about a thousand days in all. The brick house where the president lived is now the Provisional Capital Memorial Hall.
    ja:
      title: 釜山が臨時首都に
      summary: 北朝鮮軍が大邱に迫って政府は釜山へ移り、この港町は通算約千日、首都の役割を担いました。大統領が暮らしたれんがの家は、今は臨時首都記念館です。
    zh-Hans:
      title: 釜山成为临时首都
      summary: 朝鲜人民军逼近大邱，政府迁往釜山，这座港城前后充当首都约一千天。总统住过的砖楼如今是临时首都纪念馆。
    es:
      title: Busan, capital en guerra
      summary: Al acercarse los norcoreanos a Daegu, el Gobierno se trasladó a Busan, capital durante unos mil días en total. La casa de ladrillo del presidente es hoy el Memorial de la Capital Provisional.
    pt:
      title: Busan vira capital na guerra
      summary: Com os norte-coreanos perto de Daegu, o governo mudou-se para Busan, capital por cerca de mil dias ao todo. A casa de tijolos do presidente é hoje o Memorial da Capital Provisória.
    vi:
      title: Busan thành thủ đô lâm thời
      summary: Khi quân Triều Tiên áp sát Daegu, chính phủ dời về Busan, nơi làm thủ đô tổng cộng khoảng một nghìn ngày. Ngôi nhà gạch của tổng thống nay là Nhà lưu niệm Thủ đô lâm thời.
    th:
      title: ปูซานเป็นเมืองหลวงยามสงคราม
      summary: เมื่อทัพเกาหลีเหนือประชิดแทกู รัฐบาลย้ายไปปูซานซึ่งเป็นเมืองหลวงรวมราวหนึ่งพันวัน บ้านอิฐที่ประธานาธิบดีพำนักปัจจุบันคือหอรำลึกเมืองหลวงชั่วคราว
    id:
      title: Busan menjadi ibu kota darurat
      summary: Saat pasukan Korea Utara mendekati Daegu, pemerintah pindah ke Busan, yang menjadi ibu kota sekitar seribu hari. Rumah bata kediaman presiden kini menjadi Gedung Peringatan Ibu Kota Sementara.
- id: 1800-death-of-king-jeongjo
  year: 1800
  calendar: gregorian
  lunarDate: { year: 1800, month: 6, day: 28 }
  placeIds: [tour-126511, tour-127447]
  source:
    dataset: annals
    reference: wva_12406028_011
  texts:
    ko:
      title: 정조, 승하하다
      summary: 규장각을 세우고 화성을 쌓은 개혁 군주 정조가 종기를 앓다 창경궁 영춘헌에서 세상을 떠났습니다. 그는 평생 그리워한 아버지의 능 곁, 건릉에 잠들었습니다.
    en:
      title: King Jeongjo dies
      summary: Jeongjo, the reformer who founded a royal library and built Hwaseong Fortress, died of illness at Changgyeonggung Palace. He rests at Geolleung, next to the tomb of the father he mourned all his life.
    ja:
      title: 正祖が死去
      summary: 奎章閣を設け華城を築いた改革の王、正祖が昌慶宮で病没しました。生涯慕い続けた父の陵の隣、健陵に眠っています。
    zh-Hans:
      title: 正祖去世
      summary: 设立奎章阁、修筑华城的改革君主正祖在昌庆宫病逝。他长眠于健陵，紧邻他一生思念的父亲的陵墓。
    es:
      title: Muere el rey Jeongjo
      summary: Jeongjo, el reformador que creó una biblioteca real y la fortaleza Hwaseong, murió enfermo en el Palacio Changgyeonggung. Descansa en Geolleung, junto al padre al que lloró toda su vida.
    pt:
      title: Morre o rei Jeongjo
      summary: Jeongjo, o reformador que criou uma biblioteca real e a fortaleza Hwaseong, morreu doente no Palácio Changgyeonggung. Repousa em Geolleung, ao lado do pai que pranteou a vida inteira.
    vi:
      title: Vua Jeongjo băng hà
      summary: Jeongjo, vị vua cải cách đã lập thư viện hoàng gia và xây thành Hwaseong, lâm bệnh mất ở Cung điện Changgyeonggung. Ông yên nghỉ tại Geolleung, cạnh người cha ông thương nhớ suốt đời.
    th:
      title: พระเจ้าชองโจสวรรคต
      summary: พระเจ้าชองโจ นักปฏิรูปผู้ตั้งหอสมุดหลวงและสร้างป้อมฮวาซอง ประชวรสวรรคตที่พระราชวังชังกยองกุง พระศพอยู่ที่สุสานคอลลึง ข้างพระบิดาที่ทรงอาลัยมาตลอดชีวิต
    id:
      title: Raja Jeongjo wafat
      summary: Jeongjo, pembaru yang mendirikan perpustakaan kerajaan dan Benteng Hwaseong, wafat karena sakit di Istana Changgyeonggung. Ia bersemayam di Geolleung, di samping ayah yang diratapinya seumur hidup.
