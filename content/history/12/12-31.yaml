- id: 1983-changgyeongwon-closes
  year: 1983
  calendar: gregorian
  placeIds: [tour-126511, tour-126712]
  source:
    dataset: kowiki-article
    reference: 창경궁
  texts:
    ko:
      title: 창경원, 문을 닫다
      summary: 벚꽃놀이와 동물 구경으로 붐비던 창경원이 문을 닫고 창경궁이라는 본래 이름으로 복원에 들어갔습니다. 동물들은 이듬해 봄 문을 연 과천 서울대공원으로 옮겨 갔습니다.
    en:
      title: The palace zoo closes
      summary: Changgyeongwon, where generations had come for animals and cherry blossoms, shut its gates to be restored as Changgyeonggung Palace. The animals moved to Seoul Grand Park in Gwacheon, which opened the following spring.
    ja:
      title: 昌慶苑が閉園
      summary: 花見と動物見物でにぎわった昌慶苑が閉園し、昌慶宮としての復元が始まりました。動物たちは、翌春に開園した果川のソウル大公園へ移りました。
    zh-Hans:
      title: 昌庆苑关闭
      summary: 几代人赏樱、看动物的昌庆苑关闭，开始复原为昌庆宫。动物迁往次年春天开放的果川首尔大公园。
    es:
      title: Cierra el zoo del palacio
      summary: Changgyeongwon, adonde generaciones enteras iban a ver animales y cerezos en flor, cerró para volver a ser el Palacio Changgyeonggung. Los animales pasaron al Gran Parque de Seúl, en Gwacheon, que abrió la primavera siguiente.
    pt:
      title: O zoológico do palácio fecha
      summary: Changgyeongwon, aonde gerações iam ver animais e cerejeiras em flor, fechou para voltar a ser o Palácio Changgyeonggung. Os animais foram para o Grande Parque de Seul, em Gwacheon, que abriu na primavera seguinte.
    vi:
      title: Vườn thú trong cung đóng cửa
      summary: Changgyeongwon, nơi bao thế hệ đến xem thú và ngắm anh đào, đóng cửa để phục dựng thành Cung điện Changgyeonggung. Muông thú chuyển về Đại công viên Seoul ở Gwacheon, mở cửa mùa xuân sau đó.
    th:
      title: ปิดสวนสัตว์ในวัง
      summary: ชังกยองวอนที่ผู้คนหลายรุ่นมาชมสัตว์และซากุระปิดลงเพื่อบูรณะกลับเป็นพระราชวังชังกยองกุง สัตว์ย้ายไปโซลแกรนด์พาร์กในควาชอนซึ่งเปิดในฤดูใบไม้ผลิถัดมา
    id:
      title: Kebun binatang istana ditutup
      summary: Changgyeongwon, tempat orang dari generasi ke generasi menonton satwa dan sakura, ditutup untuk dipulihkan menjadi Istana Changgyeonggung. Satwanya pindah ke Seoul Grand Park di Gwacheon, yang dibuka musim semi berikutnya.
