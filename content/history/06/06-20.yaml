- id: 1396-yi-saek-dies
  year: 1396
  calendar: gregorian
  lunarDate: { year: 1396, month: 5, day: 7 }
  placeIds: [tour-128926]
  source:
    dataset: annals
    reference: waa_10505007_002
  texts:
    ko:
      title: 목은 이색 별세
      summary: 고려 말 성리학을 이끌며 많은 제자를 길렀으나 새 왕조의 벼슬은 마다한 이색이 여주 신륵사에서 세상을 떠났습니다. 이 강변의 절에는 그가 고승 나옹을 위해 글을 지은 비석이 남아 있습니다.
    en:
      title: The scholar Yi Saek dies
      summary: Yi Saek, the great Confucian teacher of late Goryeo who declined to serve the new dynasty, died at Silleuksa in Yeoju. The riverside temple still has a stele bearing the text he composed in memory of the monk Naong.
    ja:
      title: 李穡が死去
      summary: 高麗末の儒学を率いて多くの弟子を育て、新王朝への出仕を断った李穡が、驪州の神勒寺で亡くなりました。この川辺の寺には、彼が高僧の懶翁のために文を書いた碑が残っています。
    zh-Hans:
      title: 牧隐李穑逝世
      summary: 高丽末年的儒学宗师李穑不肯在新王朝任职，这一天在骊州神勒寺去世。这座江边寺院至今保存着他为高僧懒翁撰文的石碑。
    es:
      title: Muere el erudito Yi Saek
      summary: Yi Saek, el gran maestro confuciano de finales de Goryeo que rehusó servir a la nueva dinastía, murió en Silleuksa, en Yeoju. Este templo ribereño conserva una estela con el texto que compuso en memoria del monje Naong.
    pt:
      title: Morre o erudito Yi Saek
      summary: Yi Saek, o grande mestre confuciano do fim de Goryeo que se recusou a servir à nova dinastia, morreu em Silleuksa, em Yeoju. O templo à beira-rio conserva uma estela com o texto que ele compôs em memória do monge Naong.
    vi:
      title: Học giả Yi Saek qua đời
      summary: Yi Saek, bậc thầy Nho học cuối thời Goryeo đã từ chối phụng sự triều mới, qua đời tại Chùa Silleuksa ở Yeoju. Ngôi chùa ven sông vẫn còn tấm bia khắc bài văn ông soạn để tưởng nhớ cao tăng Naong.
    th:
      title: ปราชญ์อีแซกถึงแก่กรรม
      summary: อีแซก ครูใหญ่แห่งลัทธิขงจื๊อปลายสมัยโครยอผู้ไม่ยอมรับราชการกับราชวงศ์ใหม่ ถึงแก่กรรมที่วัดชิลลึกซาในยอจู วัดริมน้ำนี้ยังมีศิลาจารึกข้อความที่เขาแต่งรำลึกถึงพระนาอง
    id:
      title: Cendekiawan Yi Saek wafat
      summary: Yi Saek, guru besar Konfusianis akhir Goryeo yang menolak mengabdi kepada dinasti baru, wafat di Silleuksa, Yeoju. Kuil tepi sungai itu masih menyimpan prasasti berisi tulisannya untuk mengenang biksu Naong.
