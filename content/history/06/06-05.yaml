- id: 1409-geonwolleung-stele-raised
  year: 1409
  calendar: gregorian
  lunarDate: { year: 1409, month: 4, day: 13, isLeapMonth: true }
  placeIds: [tour-125545]
  source:
    dataset: annals
    reference: wca_10904113_006
  texts:
    ko:
      title: 태조의 능에 비를 세우다
      summary: 조선을 세운 태조의 능인 건원릉에, 학자 권근이 그의 생애와 건국을 기록한 비석이 세워졌습니다. 비는 지금도 동구릉에 있으며, 그 뒤의 봉분은 고향을 그린 왕의 뜻에 따라 억새로 덮었다고 전합니다.
    en:
      title: A stele for Joseon's founder
      summary: A stele with the scholar Gwon Geun's account of King Taejo's life was raised at Geonwolleung, the tomb of Joseon's founder. It still stands at Donggureung, below a mound covered in tall silver grass said to come from his northern home.
    ja:
      title: 太祖の陵に碑を建てる
      summary: 朝鮮を建てた太祖の健元陵に、学者の権近がその生涯を記した碑が建てられました。碑はいまも東九陵にあり、奥の墳丘は北の故郷から運んだと伝わるススキに覆われています。
    zh-Hans:
      title: 为太祖陵立碑
      summary: 朝鲜开国君主太祖的健元陵立起石碑，记述其生平的碑文由学者权近撰写。石碑至今仍在东九陵，后方的坟丘长满芒草，相传取自他北方的故乡。
    es:
      title: Una estela para el fundador de Joseon
      summary: En Geonwolleung, la tumba del rey Taejo, se alzó una estela con el relato de su vida escrito por el erudito Gwon Geun. Sigue en Donggureung, bajo un túmulo cubierto de altas hierbas plateadas que, según se dice, vinieron de su tierra norteña.
    pt:
      title: Uma estela para o fundador de Joseon
      summary: Em Geonwolleung, a tumba do rei Taejo, ergueu-se uma estela com o relato de sua vida escrito pelo erudito Gwon Geun. Ela continua em Donggureung, abaixo de um túmulo coberto de capim prateado que teria vindo de sua terra, no norte.
    vi:
      title: Dựng bia cho người sáng lập Joseon
      summary: Tấm bia do học giả Gwon Geun soạn về cuộc đời vua Taejo được dựng tại Geonwolleung, lăng của người sáng lập Joseon. Bia vẫn ở Donggureung, dưới nấm mộ phủ cỏ lau tương truyền mang từ quê ông ở phương bắc.
    th:
      title: ศิลาจารึกแด่ผู้ก่อตั้งโชซอน
      summary: ศิลาจารึกพระราชประวัติพระเจ้าแทโจซึ่งปราชญ์ควอนกึนเรียบเรียง ถูกตั้งขึ้นที่สุสานคอนวอลลึง ศิลายังอยู่ที่ทงกูรึง หน้าเนินสุสานที่ปกคลุมด้วยหญ้าสูงสีเงินซึ่งเล่ากันว่านำมาจากบ้านเกิดทางเหนือของพระองค์
    id:
      title: Prasasti bagi pendiri Joseon
      summary: Prasasti berisi riwayat Raja Taejo karya cendekiawan Gwon Geun didirikan di Geonwolleung, makam pendiri Joseon itu. Prasasti ini masih ada di Donggureung, di bawah gundukan berselimut ilalang yang konon dibawa dari kampung halamannya di utara.
