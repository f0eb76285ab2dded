- id: 1502-yi-hwang-born
  year: 1502
  calendar: gregorian
  lunarDate: { year: 1501, month: 11, day: 25 }
  placeIds: [tour-126200]
  source:
    dataset: kowiki-article
    reference: 이황
  texts:
    ko:
      title: 퇴계 이황 탄생
      summary: 천 원권 지폐의 주인공인 성리학자 퇴계 이황이 지금의 안동에서 태어났습니다. 그가 벼슬에서 물러나 제자를 가르치던 작은 서당은 도산서원 안에 그대로 남아 있습니다.
    en:
      title: Yi Hwang is born
      summary: Yi Hwang, the Confucian philosopher known as Toegye whose face is on the 1,000 won note, was born in present-day Andong. The small school where he taught after leaving office still stands inside Dosan Seowon Confucian Academy.
    ja:
      title: 李滉が誕生
      summary: 千ウォン紙幣の肖像で知られる儒学者、退渓李滉が現在の安東で生まれました。官職を退いて弟子を教えた小さな書堂は、陶山書院の中に今も残っています。
    zh-Hans:
      title: 退溪李滉诞生
      summary: 一千韩元纸币上的理学家退溪李滉出生于今天的安东。他辞官后教授弟子的小书堂，至今仍保留在陶山书院内。
    es:
      title: Nace Yi Hwang
      summary: Yi Hwang, el filósofo confuciano conocido como Toegye que aparece en el billete de mil wones, nació en la actual Andong. La pequeña escuela donde enseñó tras dejar sus cargos sigue en pie dentro de la Academia Dosan Seowon.
    pt:
      title: Nasce Yi Hwang
      summary: Yi Hwang, o filósofo confuciano conhecido como Toegye e retratado na nota de mil wons, nasceu na atual Andong. A pequena escola onde ensinou depois de deixar o governo continua de pé dentro da Academia Dosan Seowon.
    vi:
      title: Yi Hwang chào đời
      summary: Nhà Nho Yi Hwang, hiệu Toegye, người có chân dung trên tờ một nghìn won, sinh ra ở Andong ngày nay. Ngôi trường nhỏ nơi ông dạy học sau khi từ quan vẫn còn trong Học viện Nho giáo Dosan Seowon.
    th:
      title: อีฮวังถือกำเนิด
      summary: อีฮวัง นักปราชญ์ขงจื๊อนามปากกาทเวกเย ผู้มีภาพอยู่บนธนบัตรหนึ่งพันวอน เกิดที่เมืองอันดงในปัจจุบัน เรือนเรียนหลังเล็กที่เขาใช้สอนศิษย์หลังลาราชการยังคงอยู่ในสำนักขงจื๊อโทซันซอวอน
    id:
      title: Yi Hwang lahir
      summary: Yi Hwang, filsuf Konfusianis bergelar Toegye yang wajahnya menghiasi uang seribu won, lahir di wilayah Andong sekarang. Sekolah kecil tempat ia mengajar setelah melepas jabatan masih berdiri di dalam Akademi Dosan Seowon.
