- id: 1398-tripitaka-leaves-ganghwa
  year: 1398
  calendar: gregorian
  lunarDate: { year: 1398, month: 5, day: 10 }
  placeIds: [tour-126175]
  source:
    dataset: annals
    reference: waa_10705010_001
  texts:
    ko:
      title: 강화를 떠난 팔만대장경
      summary: 강화 선원사에 있던 대장경 목판이 배에 실려 오자 태조가 한강 가 용산에 나가 맞았습니다. 8만 장이 넘는 경판은 그 뒤 가야산 해인사로 옮겨져 오늘까지 그곳에 있습니다.
    en:
      title: The Tripitaka woodblocks on the move
      summary: King Taejo went to the riverside at Yongsan to meet the woodblocks of the Buddhist canon, which had been shipped from Ganghwado. The more than eighty thousand blocks travelled on to Haeinsa Temple, where they have remained ever since.
    ja:
      title: 八万大蔵経が江華島を離れる
      summary: 江華島から船で運ばれてきた大蔵経の版木を迎えるため、太祖が龍山の川辺に出向きました。8万枚を超える版木はその後、海印寺へ移され、今日までそこで守られています。
    zh-Hans:
      title: 八万大藏经离开江华
      summary: 大藏经雕版从江华岛用船运来，太祖亲赴龙山江边迎接。八万多块经版随后被送往海印寺，一直保存至今。
    es:
      title: El viaje de las tablas de la Tripitaka
      summary: El rey Taejo fue a la ribera de Yongsan a recibir las planchas del canon budista, traídas en barco desde Ganghwado. Las más de ochenta mil tablas siguieron hasta el Templo Haeinsa, donde permanecen desde entonces.
    pt:
      title: A viagem das matrizes da Tripitaka
      summary: O rei Taejo foi à margem do rio em Yongsan receber as matrizes de madeira do cânone budista, trazidas de barco de Ganghwado. As mais de oitenta mil peças seguiram para o Templo Haeinsa, onde estão desde então.
    vi:
      title: Mộc bản Đại tạng kinh rời Ganghwa
      summary: Vua Taejo ra bến sông Yongsan đón bộ mộc bản Đại tạng kinh được chở bằng thuyền từ Ganghwado. Hơn tám vạn tấm ván sau đó được đưa tới Chùa Haeinsa và ở lại đó đến nay.
    th:
      title: แม่พิมพ์พระไตรปิฎกออกเดินทาง
      summary: พระเจ้าแทโจเสด็จไปริมน้ำที่ยงซันเพื่อรับแม่พิมพ์ไม้พระไตรปิฎกที่ขนทางเรือจากเกาะคังฮวาโด แม่พิมพ์กว่าแปดหมื่นแผ่นถูกนำต่อไปยังวัดแฮอินซาและอยู่ที่นั่นจนทุกวันนี้
    id:
      title: Perjalanan papan cetak Tripitaka
      summary: Raja Taejo pergi ke tepi sungai di Yongsan menyambut papan cetak kitab suci Buddha yang dikapalkan dari Ganghwado. Lebih dari delapan puluh ribu papan itu lalu dibawa ke Kuil Haeinsa dan tersimpan di sana hingga kini.
