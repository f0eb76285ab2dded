- id: 1932-birth-of-nam-june-paik
  year: 1932
  calendar: gregorian
  placeIds: [tour-631003, tour-129764]
  source:
    dataset: kowiki-article
    reference: 백남준
  texts:
    ko:
      title: 백남준이 태어나다
      summary: 텔레비전을 예술의 재료로 바꾼 비디오 아트의 개척자 백남준이 서울에서 태어났습니다. 용인의 아트센터가 그를 기리고, 과천 국립현대미술관에는 화면 1,003대를 쌓은 그의 탑이 서 있습니다.
    en:
      title: Nam June Paik is born
      summary: Nam June Paik, the pioneer of video art, was born in Seoul. An art centre in Yongin is devoted to him, and his tower of 1,003 screens fills the heart of the national art museum in Gwacheon.
    ja:
      title: ナムジュン・パイク誕生
      summary: ビデオアートの開拓者ナムジュン・パイクがソウルで生まれました。龍仁にはその名を冠したアートセンターがあり、果川の国立現代美術館には1,003台の画面を積んだ塔が立っています。
    zh-Hans:
      title: 白南准诞生
      summary: 录像艺术的开创者白南准在首尔出生。龙仁有纪念他的艺术中心，果川的国立现代美术馆则矗立着他用1003台荧屏堆成的高塔。
    es:
      title: Nace Nam June Paik
      summary: Nam June Paik, pionero del videoarte, nació en Seúl. Yongin le dedica un centro de arte, y su torre de 1003 pantallas ocupa el corazón del museo nacional de arte de Gwacheon.
    pt:
      title: Nasce Nam June Paik
      summary: Nam June Paik, pioneiro da videoarte, nasceu em Seul. Yongin lhe dedica um centro de arte, e sua torre de 1.003 telas ocupa o centro do museu nacional de arte em Gwacheon.
    vi:
      title: Nam June Paik chào đời
      summary: Nam June Paik, người tiên phong của nghệ thuật video, sinh tại Seoul. Yongin có trung tâm nghệ thuật mang tên ông, còn tòa tháp 1.003 màn hình của ông đứng giữa bảo tàng mỹ thuật quốc gia ở Gwacheon.
    th:
      title: แพ็กนัมจุนถือกำเนิด
      summary: แพ็กนัมจุน ผู้บุกเบิกวิดีโออาร์ต เกิดที่โซล เมืองยงอินมีศูนย์ศิลปะที่อุทิศให้เขา และหอคอยจอภาพ 1,003 จอของเขาตั้งอยู่กลางพิพิธภัณฑ์ศิลปะแห่งชาติที่ควาชอน
    id:
      title: Nam June Paik lahir
      summary: Nam June Paik, perintis seni video, lahir di Seoul. Sebuah pusat seni di Yongin dipersembahkan baginya, dan menara 1.003 layar karyanya berdiri di museum seni nasional di Gwacheon.
