- id: 2007-yeosu-wins-expo
  year: 2007
  calendar: gregorian
  placeIds: [tour-2037308]
  source:
    dataset: kowiki-article
    reference: '2012년 세계 박람회'
  texts:
    ko:
      title: 여수, 세계박람회를 유치하다
      summary: 파리에서 열린 총회에서 여수가 두 번째 도전 끝에 2012년 세계박람회 개최지로 뽑혔습니다. 바다와 연안을 주제로 한 박람회는 낡은 항만을 지금의 엑스포해양공원으로 바꾸어 놓았습니다.
    en:
      title: Yeosu wins the 2012 Expo
      summary: On its second attempt, Yeosu was chosen in Paris to host a world's fair on the theme of oceans and coasts. The event turned an ageing industrial harbour into the waterfront now known as Expo Ocean Park.
    ja:
      title: 麗水が万博の招致に成功
      summary: パリでの総会で、麗水が二度目の挑戦の末に2012年万博の開催地に選ばれました。海と沿岸をテーマにした万博は、古い産業港を今のエキスポ海洋公園に変えました。
    zh-Hans:
      title: 丽水申博成功
      summary: 第二次申办的丽水在巴黎当选2012年世博会举办地。这届以海洋与海岸为主题的博览会，把老旧的工业港区变成了今天的世博海洋公园。
    es:
      title: Yeosu logra la Expo 2012
      summary: Al segundo intento, Yeosu fue elegida en París sede de una exposición mundial sobre océanos y costas. El evento convirtió un viejo puerto industrial en el paseo costero hoy llamado Parque Marino de la Expo.
    pt:
      title: Yeosu conquista a Expo 2012
      summary: Na segunda tentativa, Yeosu foi escolhida em Paris para sediar uma exposição mundial sobre oceanos e costas. O evento transformou um velho porto industrial na orla hoje chamada Parque Marinho da Expo.
    vi:
      title: Yeosu giành quyền tổ chức Expo 2012
      summary: Ở lần ứng cử thứ hai, Yeosu được chọn tại Paris cho kỳ triển lãm thế giới về đại dương và bờ biển. Sự kiện biến khu cảng công nghiệp cũ thành Công viên biển Expo ngày nay.
    th:
      title: ยอซูได้จัดเอ็กซ์โป 2012
      summary: ในการเสนอตัวครั้งที่สอง ยอซูได้รับเลือกที่ปารีสให้จัดมหกรรมโลกเรื่องมหาสมุทรและชายฝั่ง งานนี้เปลี่ยนท่าเรืออุตสาหกรรมเก่าเป็นสวนทะเลเอ็กซ์โปในปัจจุบัน
    id:
      title: Yeosu terpilih untuk Expo 2012
      summary: Pada upaya kedua, Yeosu dipilih di Paris sebagai tuan rumah pameran dunia bertema laut dan pesisir. Ajang itu mengubah pelabuhan industri tua menjadi kawasan tepi laut yang kini bernama Taman Laut Expo.
