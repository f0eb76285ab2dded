- id: 1545-yi-sun-sin-born
  year: 1545
  calendar: gregorian
  lunarDate: { year: 1545, month: 3, day: 8 }
  placeIds: [tour-125945, tour-775394]
  source:
    dataset: kowiki-article
    reference: 이순신
  texts:
    ko:
      title: 충무공 이순신 탄생
      summary: 임진왜란 때 수군을 이끌고 남해를 지킨 이순신이 서울 건천동에서 태어났습니다. 그가 젊은 날 활쏘기를 익힌 아산의 현충사에서는 해마다 이날 차를 올리는 제례가 열립니다.
    en:
      title: Admiral Yi Sun-sin is born
      summary: Yi Sun-sin, the admiral who would hold the southern seas against the Japanese invasions of the 1590s, was born in Seoul. A tea-offering rite marks his birthday every year at Hyeonchungsa in Asan, where he practised archery as a young man.
    ja:
      title: 李舜臣が誕生
      summary: 文禄・慶長の役で水軍を率いて南の海を守った李舜臣が、ソウルで生まれました。若き日に弓の稽古をした牙山の顕忠祠では、毎年この日に茶を供える祭礼が行われます。
    zh-Hans:
      title: 李舜臣诞生
      summary: 壬辰倭乱中率水军守住南部海域的李舜臣出生于汉城。在他年轻时练习射箭的牙山显忠祠，每年这一天都会举行献茶祭礼。
    es:
      title: Nace el almirante Yi Sun-sin
      summary: Yi Sun-sin, el almirante que defendería los mares del sur de las invasiones japonesas de la década de 1590, nació en Seúl. Una ofrenda de té celebra cada año su natalicio en Hyeonchungsa, en Asan, donde de joven practicaba el tiro con arco.
    pt:
      title: Nasce o almirante Yi Sun-sin
      summary: Yi Sun-sin, o almirante que defenderia os mares do sul das invasões japonesas da década de 1590, nasceu em Seul. Uma oferenda de chá marca todo ano seu aniversário em Hyeonchungsa, em Asan, onde ele treinava arco e flecha na juventude.
    vi:
      title: Đô đốc Yi Sun-sin chào đời
      summary: Yi Sun-sin, vị đô đốc sẽ giữ vững vùng biển phía nam trước quân Nhật vào thập niên 1590, sinh ra ở Seoul. Lễ dâng trà mừng sinh nhật ông diễn ra hằng năm tại Hyeonchungsa ở Asan, nơi ông tập bắn cung thời trẻ.
    th:
      title: แม่ทัพอีซุนชินถือกำเนิด
      summary: อีซุนชิน แม่ทัพเรือผู้รักษาทะเลใต้จากการรุกรานของญี่ปุ่นในทศวรรษ 1590 เกิดที่โซล ทุกปีมีพิธีถวายน้ำชาในวันเกิดของเขาที่ศาลฮยอนชุงซาในอาซัน ซึ่งเขาเคยฝึกยิงธนูเมื่อยังหนุ่ม
    id:
      title: Laksamana Yi Sun-sin lahir
      summary: Yi Sun-sin, laksamana yang kelak mempertahankan laut selatan dari invasi Jepang pada 1590-an, lahir di Seoul. Upacara persembahan teh memperingati kelahirannya setiap tahun di Hyeonchungsa, Asan, tempat ia berlatih memanah semasa muda.
