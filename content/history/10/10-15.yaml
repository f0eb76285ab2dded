- id: 1241-death-of-yi-gyu-bo
  year: 1241
  calendar: gregorian
  lunarDate: { year: 1241, month: 9, day: 2 }
  placeIds: [khs-2332300150000]
  source:
    dataset: kowiki-article
    reference: 이규보
  texts:
    ko:
      title: 고려의 문호 이규보, 세상을 떠나다
      summary: 고구려의 건국을 서사시 동명왕편으로 노래한 이규보가 자신의 문집이 완성되기 직전에 세상을 떠났습니다. 그는 몽골을 피해 도읍을 옮겨 온 강화도에 묻혔습니다.
    en:
      title: The poet Yi Gyu-bo dies
      summary: Yi Gyu-bo, who retold the founding of Goguryeo as an epic poem, died just before his collected works were finished. He was buried on Ganghwa Island, where the Goryeo court was sheltering from the Mongols.
    ja:
      title: 高麗の文人、李奎報が死去
      summary: 高句麗の建国を叙事詩に詠んだ李奎報が、文集の完成を目前に亡くなりました。朝廷がモンゴルを避けて移っていた江華島に葬られています。
    zh-Hans:
      title: 高丽文豪李奎报去世
      summary: 以叙事诗歌咏高句丽建国的李奎报，在文集即将编成之际辞世。他被安葬在朝廷为躲避蒙古而迁驻的江华岛。
    es:
      title: Muere el poeta Yi Gyu-bo
      summary: Yi Gyu-bo, que cantó la fundación de Goguryeo en una epopeya, murió poco antes de completarse sus obras reunidas. Fue enterrado en la isla de Ganghwa, refugio de la corte de Goryeo ante los mongoles.
    pt:
      title: Morre o poeta Yi Gyu-bo
      summary: Yi Gyu-bo, que cantou a fundação de Goguryeo numa epopeia, morreu pouco antes de sua obra reunida ficar pronta. Foi sepultado na ilha de Ganghwa, refúgio da corte de Goryeo diante dos mongóis.
    vi:
      title: Thi hào Yi Gyu-bo qua đời
      summary: Yi Gyu-bo, tác giả sử thi về buổi lập quốc Goguryeo, mất ngay trước khi văn tập của ông hoàn thành. Ông được chôn ở đảo Ganghwa, nơi triều đình Goryeo đang lánh quân Mông Cổ.
    th:
      title: กวีอีคยูโบถึงแก่กรรม
      summary: อีคยูโบ ผู้แต่งมหากาพย์การสร้างโคกูรยอ ถึงแก่กรรมก่อนหนังสือรวมผลงานจะเสร็จไม่นาน ร่างของเขาฝังบนเกาะคังฮวาที่ราชสำนักโครยอหลบภัยมองโกลอยู่
    id:
      title: Penyair Yi Gyu-bo wafat
      summary: Yi Gyu-bo, penggubah epik berdirinya Goguryeo, wafat menjelang kumpulan karyanya rampung. Ia dimakamkan di Pulau Ganghwa, tempat istana Goryeo berlindung dari Mongol.
