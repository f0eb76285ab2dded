- id: 1608-gwanghaegun-enthroned
  year: 1608
  calendar: gregorian
  lunarDate: { year: 1608, month: 2, day: 2 }
  placeIds: [tour-126509]
  source:
    dataset: annals
    reference: woa_10002002_009
  texts:
    ko:
      title: 광해군 즉위
      summary: 선조가 세상을 떠난 이튿날, 임진왜란 때 세자로서 조정의 일부를 이끌었던 광해군이 왕위에 올랐습니다. 궁궐이 모두 불탄 터라 즉위식은 오늘날 덕수궁이 된 임시 행궁에서 열렸습니다.
    en:
      title: Gwanghaegun takes the throne
      summary: The day after King Seonjo died, his son Gwanghaegun, who had led part of the court through the Japanese invasions, became king. With Seoul's palaces all burned, the ceremony was held in the temporary residence that is now Deoksugung.
    ja:
      title: 光海君が即位
      summary: 宣祖が亡くなった翌日、文禄・慶長の役で世子として朝廷の一部を率いた光海君が即位しました。王宮がすべて焼けていたため、式は現在の徳寿宮にあたる仮の宮で行われました。
    zh-Hans:
      title: 光海君即位
      summary: 宣祖去世的第二天，曾在壬辰倭乱中以世子身份率领分朝的光海君继位。由于宫殿已全部焚毁，典礼在临时行宫举行，那里就是今天的德寿宫。
    es:
      title: Gwanghaegun sube al trono
      summary: Al día siguiente de morir el rey Seonjo, le sucedió su hijo Gwanghaegun, que había dirigido parte de la corte durante las invasiones japonesas. Con todos los palacios quemados, la ceremonia se celebró en la residencia provisional que hoy es Deoksugung.
    pt:
      title: Gwanghaegun sobe ao trono
      summary: No dia seguinte à morte do rei Seonjo, assumiu seu filho Gwanghaegun, que liderara parte da corte nas invasões japonesas. Com todos os palácios queimados, a cerimônia ocorreu na residência provisória que hoje é Deoksugung.
    vi:
      title: Gwanghaegun lên ngôi
      summary: Một ngày sau khi vua Seonjo mất, con trai ông là Gwanghaegun, người từng dẫn dắt một phần triều đình trong chiến tranh với Nhật, lên ngôi. Vì các cung điện đã cháy hết, buổi lễ diễn ra ở hành cung tạm nay là Deoksugung.
    th:
      title: ควังแฮกุนขึ้นครองราชย์
      summary: หนึ่งวันหลังพระเจ้าซอนโจสวรรคต ควังแฮกุนพระโอรสผู้เคยนำราชสำนักส่วนหนึ่งในสงครามกับญี่ปุ่นก็ขึ้นครองราชย์ เนื่องจากวังถูกเผาหมด พิธีจึงจัดในที่ประทับชั่วคราวซึ่งปัจจุบันคือท็อกซูกุง
    id:
      title: Gwanghaegun naik takhta
      summary: Sehari setelah Raja Seonjo mangkat, putranya Gwanghaegun, yang memimpin sebagian pemerintahan selama invasi Jepang, menjadi raja. Karena semua istana telah terbakar, upacara digelar di kediaman sementara yang kini menjadi Deoksugung.
