- id: 1169-yi-gyu-bo-born
  year: 1169
  calendar: gregorian
  lunarDate: { year: 1168, month: 12, day: 16 }
  placeIds: [khs-2332300150000]
  source:
    dataset: kowiki-article
    reference: 이규보
  texts:
    ko:
      title: 이규보 탄생
      summary: 고구려 시조의 이야기를 서사시 동명왕편으로 노래한 고려의 문장가 이규보가 태어났습니다. 몽골의 침입 때 조정을 따라 강화도로 옮겨 간 그는 그 섬에 묻혀 있습니다.
    en:
      title: The poet Yi Gyu-bo is born
      summary: Yi Gyu-bo, the Goryeo writer who turned the legend of Goguryeo's founder into the epic Lay of King Dongmyeong, was born. He followed the court to Ganghwado Island during the Mongol invasions, and his tomb is there.
    ja:
      title: 李奎報が誕生
      summary: 高句麗の始祖の物語を叙事詩「東明王篇」にうたった高麗の文人、李奎報が生まれました。モンゴルの侵攻の際に朝廷とともに江華島へ移り、その島に葬られています。
    zh-Hans:
      title: 李奎报诞生
      summary: 把高句丽始祖的传说写成叙事诗《东明王篇》的高丽文人李奎报出生。蒙古入侵时，他随朝廷迁往江华岛，死后也葬在岛上。
    es:
      title: Nace el poeta Yi Gyu-bo
      summary: Nació Yi Gyu-bo, el escritor de Goryeo que convirtió la leyenda del fundador de Goguryeo en el Cantar del rey Dongmyeong. Durante las invasiones mongolas siguió a la corte a la isla Ganghwado, donde está su tumba.
    pt:
      title: Nasce o poeta Yi Gyu-bo
      summary: Nasceu Yi Gyu-bo, o escritor de Goryeo que fez da lenda do fundador de Goguryeo o épico Canto do Rei Dongmyeong. Nas invasões mongóis, ele acompanhou a corte até a ilha Ganghwado, onde fica seu túmulo.
    vi:
      title: Nhà thơ Yi Gyu-bo chào đời
      summary: Yi Gyu-bo, văn hào Goryeo đã viết truyền thuyết về thủy tổ Goguryeo thành sử thi Vua Dongmyeong, chào đời. Khi Mông Cổ xâm lược, ông theo triều đình ra đảo Ganghwado, và mộ ông nằm trên đảo này.
    th:
      title: กวีอีกยูโบถือกำเนิด
      summary: อีกยูโบ นักประพันธ์สมัยโครยอผู้แต่งตำนานปฐมกษัตริย์โคกูรยอเป็นมหากาพย์พระเจ้าทงมยอง เกิดในวันนี้ เขาตามราชสำนักไปเกาะคังฮวาโดในช่วงมองโกลรุกราน และสุสานของเขาก็อยู่ที่นั่น
    id:
      title: Penyair Yi Gyu-bo lahir
      summary: Yi Gyu-bo, sastrawan Goryeo yang menggubah legenda pendiri Goguryeo menjadi wiracarita Raja Dongmyeong, lahir pada hari ini. Saat invasi Mongol ia mengikuti istana ke Pulau Ganghwado, dan di sanalah makamnya.
