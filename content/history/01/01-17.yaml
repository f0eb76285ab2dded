- id: 1895-palace-skating-party
  year: 1895
  calendar: gregorian
  placeIds: [tour-126508]
  source:
    dataset: kowiki-article
    reference: 향원정
  texts:
    ko:
      title: 궁궐 연못의 스케이트 파티
      summary: 명성황후가 서울에 사는 서양인들을 궁으로 불러 당시 조선에는 낯설던 스케이트를 타게 했습니다. 얼음판이 된 곳은 경복궁 향원정을 둘러싼 연못이었습니다.
    en:
      title: A skating party at the palace
      summary: Queen Myeongseong invited Seoul's Western residents to the palace for a party on ice skates, which were then a novelty in Korea. Their rink was the frozen pond around Hyangwonjeong Pavilion at the back of Gyeongbokgung.
    ja:
      title: 王宮の池でスケートの会
      summary: 明成皇后がソウルに住む西洋人を王宮に招き、当時の朝鮮では珍しかったスケートの会を開きました。リンクになったのは、景福宮の香遠亭を囲む凍った池でした。
    zh-Hans:
      title: 宫中的溜冰会
      summary: 明成皇后邀请住在首尔的西方人入宫溜冰，这在当时的朝鲜还是新鲜事。冰场就是景福宫深处香远亭四周结冰的池塘。
    es:
      title: Patinaje en palacio
      summary: La reina Myeongseong invitó a los occidentales residentes en Seúl a una fiesta de patinaje, toda una novedad entonces en Corea. La pista fue el estanque helado que rodea el pabellón Hyangwonjeong, en Gyeongbokgung.
    pt:
      title: Patinação no palácio
      summary: A rainha Myeongseong convidou os ocidentais que viviam em Seul para uma festa de patinação, então uma novidade na Coreia. A pista foi o lago congelado em volta do pavilhão Hyangwonjeong, nos fundos de Gyeongbokgung.
    vi:
      title: Tiệc trượt băng trong cung
      summary: Vương hậu Myeongseong mời những người phương Tây sống ở Seoul vào cung trượt băng, một thú vui còn mới lạ ở Joseon bấy giờ. Sân băng chính là mặt hồ quanh đình Hyangwonjeong trong Cung điện Gyeongbokgung.
    th:
      title: งานเลี้ยงสเกตในวัง
      summary: พระมเหสีมยองซองเชิญชาวตะวันตกที่พำนักในโซลเข้าวังมาเล่นสเกตน้ำแข็ง ซึ่งยังเป็นของแปลกใหม่ในเกาหลีสมัยนั้น ลานสเกตคือสระน้ำที่จับตัวแข็งรอบศาลาฮยางวอนจองในพระราชวังคยองบกกุง
    id:
      title: Pesta seluncur es di istana
      summary: Ratu Myeongseong mengundang orang Barat yang tinggal di Seoul ke pesta seluncur es, hal yang masih baru di Korea saat itu. Arenanya adalah kolam beku di sekeliling Paviliun Hyangwonjeong di bagian belakang Gyeongbokgung.
