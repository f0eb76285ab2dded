- id: 1607-namgyeseowon-rechartered
  year: 1607
  calendar: gregorian
  lunarDate: { year: 1606, month: 12, day: 26 }
  placeIds: [tour-129700]
  source:
    dataset: annals
    reference: wna_13912026_002
  texts:
    ko:
      title: 다시 세운 서원에 내린 현판
      summary: 선조가 전란에 불탔다가 다시 세워진 여러 서원에 현판을 내렸습니다. 그 가운데 하나인 함양 남계서원은 학자 정여창을 모신 곳으로, 지금은 세계유산입니다.
    en:
      title: Royal name boards for rebuilt academies
      summary: King Seonjo granted royal name boards to several Confucian academies that had been rebuilt after burning in the Japanese invasions. One was Namgye Seowon in Hamyang, which honours the scholar Jeong Yeo-chang and is now a World Heritage site.
    ja:
      title: 再建された書院に扁額
      summary: 宣祖は、文禄・慶長の役で焼けたのち再建されたいくつかの書院に扁額を授けました。その一つである咸陽の灆渓書院は学者の鄭汝昌をまつり、現在は世界遺産になっています。
    zh-Hans:
      title: 重建的书院获赐匾额
      summary: 宣祖向几所毁于壬辰战火后重建的书院颁赐匾额。其中的咸阳蓝溪书院供奉学者郑汝昌，如今是世界遗产。
    es:
      title: Placas reales para academias reconstruidas
      summary: El rey Seonjo concedió placas reales a varias academias confucianas reconstruidas tras arder en las invasiones japonesas. Una era Namgye Seowon, en Hamyang, que honra al erudito Jeong Yeo-chang y hoy es Patrimonio Mundial.
    pt:
      title: Placas reais para academias reconstruídas
      summary: O rei Seonjo concedeu placas reais a várias academias confucianas reerguidas depois de queimar nas invasões japonesas. Uma delas era Namgye Seowon, em Hamyang, que homenageia o erudito Jeong Yeo-chang e hoje é Patrimônio Mundial.
    vi:
      title: Vua ban biển cho các trường Nho học
      summary: Vua Seonjo ban biển ngạch cho nhiều trường Nho học được dựng lại sau khi bị thiêu trong chiến tranh với Nhật Bản. Trong đó có Namgye Seowon ở Hamyang, nơi thờ học giả Jeong Yeo-chang và nay là Di sản Thế giới.
    th:
      title: ป้ายพระราชทานแด่สำนักขงจื๊อ
      summary: พระเจ้าซอนโจพระราชทานป้ายชื่อแก่สำนักขงจื๊อหลายแห่งที่สร้างใหม่หลังถูกเผาในสงครามกับญี่ปุ่น หนึ่งในนั้นคือนัมกเยซอวอนในฮัมยาง ซึ่งบูชาปราชญ์ชองยอชางและปัจจุบันเป็นมรดกโลก
    id:
      title: Papan nama raja untuk akademi
      summary: Raja Seonjo menganugerahkan papan nama kepada beberapa akademi Konfusianis yang dibangun ulang setelah terbakar dalam invasi Jepang. Salah satunya Namgye Seowon di Hamyang, yang memuliakan cendekiawan Jeong Yeo-chang dan kini menjadi Warisan Dunia.
