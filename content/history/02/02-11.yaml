- id: 1896-flight-to-russian-legation
  year: 1896
  calendar: gregorian
  placeIds: [tour-250362]
  source:
    dataset: annals
    reference: wza_13302011_001
  texts:
    ko:
      title: 아관파천
      summary: 왕비가 살해된 지 넉 달 만에 고종과 세자가 새벽에 궁녀의 가마를 타고 궁을 빠져나왔습니다. 왕은 정동의 러시아공사관에서 1년 동안 나라를 다스렸고, 그 건물은 지금 탑만 남아 있습니다.
    en:
      title: The king flees to the Russian legation
      summary: Four months after his queen was assassinated, King Gojong and the crown prince slipped out of the palace at dawn in court ladies' sedan chairs. He ruled for a year from the Russian legation in Jeong-dong, of which only the tower survives.
    ja:
      title: 露館播遷
      summary: 王妃の殺害から4か月後、高宗と世子は明け方に女官の輿に乗って王宮を抜け出しました。王は貞洞のロシア公使館で1年間政務を執り、その建物はいま塔だけが残っています。
    zh-Hans:
      title: 俄馆播迁
      summary: 王妃遇害四个月后，高宗和世子在黎明时分乘宫女的轿子逃出王宫。他在贞洞的俄国公使馆执政一年，那座建筑如今只剩下一座塔楼。
    es:
      title: El rey huye a la legación rusa
      summary: Cuatro meses después del asesinato de la reina, Gojong y el príncipe heredero escaparon del palacio al alba en palanquines de damas de la corte. El rey gobernó un año desde la legación rusa de Jeong-dong, de la que solo queda la torre.
    pt:
      title: O rei foge para a legação russa
      summary: Quatro meses após o assassinato da rainha, Gojong e o príncipe herdeiro escaparam do palácio ao amanhecer em liteiras de damas da corte. O rei governou por um ano da legação russa em Jeong-dong, da qual só resta a torre.
    vi:
      title: Nhà vua lánh sang công sứ quán Nga
      summary: Bốn tháng sau khi vương hậu bị sát hại, vua Gojong và thế tử ngồi kiệu cung nữ trốn khỏi cung lúc rạng sáng. Ông trị nước một năm từ công sứ quán Nga ở Jeong-dong, nơi nay chỉ còn ngọn tháp.
    th:
      title: กษัตริย์ลี้ภัยสู่สถานทูตรัสเซีย
      summary: สี่เดือนหลังพระมเหสีถูกปลงพระชนม์ พระเจ้าโคจงและรัชทายาทลอบออกจากวังตอนรุ่งสางด้วยเกี้ยวของนางใน พระองค์ว่าราชการหนึ่งปีจากสถานอัครราชทูตรัสเซียย่านชองดง ซึ่งปัจจุบันเหลือเพียงหอคอย
    id:
      title: Raja mengungsi ke kedutaan Rusia
      summary: Empat bulan setelah permaisurinya dibunuh, Raja Gojong dan putra mahkota menyelinap keluar istana saat fajar dengan tandu dayang. Ia memerintah selama setahun dari kedutaan Rusia di Jeong-dong, yang kini tinggal menaranya.
