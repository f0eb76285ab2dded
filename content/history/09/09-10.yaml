- id: 1900-martyrs-moved-to-myeongdong
  year: 1900
  calendar: gregorian
  placeIds: [tour-126804]
  source:
    dataset: tourapi
    reference: '126804'
  texts:
    ko:
      title: 순교자들의 유해, 명동성당으로
      summary: '1866년의 박해로 처형된 베르뇌 주교 등의 유해가 용산의 신학교에서 갓 지은 명동성당으로 옮겨졌습니다. 이 유해들은 뒤에 다시 옮겨졌지만, 지하 성당에는 지금도 다른 순교자들의 유해가 모셔져 있습니다.'
    en:
      title: Martyrs' remains come to Myeongdong
      summary: The remains of Bishop Berneux and others executed in the persecution of 1866 were carried to the newly built Myeongdong Cathedral. They were later moved again, but the crypt still holds relics of other martyrs.
    ja:
      title: 殉教者の遺骨が明洞聖堂へ
      summary: '1866年の迫害で処刑されたベルヌー司教らの遺骨が、完成間もない明洞聖堂に移されました。後に再び移されましたが、地下聖堂には今もほかの殉教者の遺骨が安置されています。'
    zh-Hans:
      title: 殉道者遗骸迁入明洞圣堂
      summary: 在1866年教难中被处死的张敬一主教等人的遗骸，迁入新落成的明洞圣堂。这些遗骸后来再度迁出，但地下圣堂仍供奉着其他殉道者的圣髑。
    es:
      title: Restos de mártires llegan a Myeongdong
      summary: Los restos del obispo Berneux y otros ejecutados en la persecución de 1866 pasaron a la nueva catedral de Myeongdong. Luego se trasladaron de nuevo, pero la cripta aún guarda reliquias de otros mártires.
    pt:
      title: Restos de mártires chegam a Myeongdong
      summary: Os restos do bispo Berneux e de outros executados na perseguição de 1866 foram levados à nova Catedral de Myeongdong. Depois foram transferidos, mas a cripta ainda guarda relíquias de outros mártires.
    vi:
      title: Rước hài cốt các vị tử đạo về Myeongdong
      summary: Hài cốt Giám mục Berneux cùng những người bị xử tử trong cuộc bách hại năm 1866 được rước về nhà thờ Myeongdong mới xây. Dù sau đó lại được dời đi, hầm mộ vẫn giữ thánh tích các vị tử đạo khác.
    th:
      title: อัญเชิญอัฐิมรณสักขีสู่มยองดง
      summary: อัฐิของบิชอปแบร์เนอและผู้ถูกประหารในการเบียดเบียน ค.ศ. 1866 ถูกอัญเชิญสู่อาสนวิหารมยองดงที่เพิ่งสร้าง แม้ภายหลังย้ายออกไป ห้องใต้ดินยังเก็บอัฐิมรณสักขีท่านอื่น
    id:
      title: Jenazah martir dibawa ke Myeongdong
      summary: Jenazah Uskup Berneux dan korban lain penganiayaan 1866 dibawa ke Katedral Myeongdong yang baru berdiri. Kelak jenazah itu dipindahkan lagi, tetapi ruang bawah tanahnya masih menyimpan relikui martir lain.
