- id: 1864-gojong-chosen
  year: 1864
  calendar: gregorian
  lunarDate: { year: 1863, month: 12, day: 8 }
  placeIds: [tour-127454, tour-127642]
  source:
    dataset: annals
    reference: wza_10012008_002
  texts:
    ko:
      title: 고종, 왕위 계승자가 되다
      summary: 철종이 후사 없이 창덕궁에서 세상을 떠나자 대왕대비가 흥선군의 어린 둘째 아들을 다음 왕으로 정했습니다. 훗날의 고종이 자란 집 운현궁은 그 뒤 10년 동안 아버지가 나라를 움직이는 중심이 되었습니다.
    en:
      title: A boy is chosen as king
      summary: When King Cheoljong died at Changdeokgung without an heir, the senior queen dowager chose Prince Heungseon's young second son, the future Gojong. Unhyeongung, the house where the boy grew up, became his father's seat of power for ten years.
    ja:
      title: 高宗が王位継承者に
      summary: 哲宗が跡継ぎのないまま昌徳宮で亡くなると、大王大妃は興宣君の幼い次男、のちの高宗を次の王に選びました。高宗が育った雲峴宮は、その後10年間、父が国政を動かす拠点となりました。
    zh-Hans:
      title: 高宗被选为嗣君
      summary: 哲宗在昌德宫去世且无子嗣，大王大妃选定兴宣君年幼的次子继位，即后来的高宗。他自幼居住的云岘宫，此后十年成为其父执掌国政的中心。
    es:
      title: Un niño es elegido rey
      summary: Al morir el rey Cheoljong sin heredero en Changdeokgung, la gran reina viuda eligió al joven segundo hijo del príncipe Heungseon, el futuro Gojong. Unhyeongung, la casa donde creció, fue durante diez años la sede del poder de su padre.
    pt:
      title: Um menino é escolhido rei
      summary: Quando o rei Cheoljong morreu sem herdeiro em Changdeokgung, a grande rainha viúva escolheu o jovem segundo filho do príncipe Heungseon, o futuro Gojong. Unhyeongung, a casa onde ele cresceu, foi por dez anos a sede do poder de seu pai.
    vi:
      title: Một cậu bé được chọn làm vua
      summary: Khi vua Cheoljong mất ở Changdeokgung mà không có người nối dõi, Đại vương đại phi chọn con trai thứ còn nhỏ của Heungseon, tức Gojong sau này. Unhyeongung, nơi cậu lớn lên, trở thành trung tâm quyền lực của người cha suốt mười năm.
    th:
      title: เด็กชายได้รับเลือกเป็นกษัตริย์
      summary: เมื่อพระเจ้าชอลจงสวรรคตที่ชางด็อกกุงโดยไม่มีรัชทายาท พระอัยยิกาทรงเลือกโอรสองค์รองวัยเยาว์ของเจ้าชายฮึงซอน ซึ่งต่อมาคือพระเจ้าโคจง วังอุนฮยอนกุงที่พระองค์เติบโตมากลายเป็นศูนย์อำนาจของพระบิดานานสิบปี
    id:
      title: Seorang bocah dipilih menjadi raja
      summary: Ketika Raja Cheoljong mangkat tanpa pewaris di Changdeokgung, ibu suri agung memilih putra kedua Pangeran Heungseon yang masih kecil, kelak Gojong. Unhyeongung, rumah masa kecilnya, menjadi pusat kekuasaan ayahnya selama sepuluh tahun.
